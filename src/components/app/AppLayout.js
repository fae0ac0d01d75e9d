import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Screen } from '../ui';
import { OfflineBar } from './OfflineBar';

/** Puts the Offline bar above every screen. While it shows, it takes the top safe-area inset. */
export function AppLayout({ children }) {
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [insets, isOffline],
  );

  return (
    <Screen>
      {isOffline && <OfflineBar />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </Screen>
  );
}
