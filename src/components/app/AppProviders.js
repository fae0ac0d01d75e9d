import { useCallback, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { i18n } from '../../locales';
import { ServicesContext } from '../../services/ServicesContext';
import { selectIsRehydrated } from '../../store/persistence';
import { subscribeToDeviceEvents } from '../../store/subscribeToDeviceEvents';
import { ThemeProvider } from '../../theme';
import { SelectionHapticsContext } from '../ui';
import { ToastOutlet } from './ToastOutlet';

/** Provides everything but navigation. `children` mount once the stored state has been read. */
export function AppProviders({ services, store, children }) {
  useEffect(() => subscribeToDeviceEvents(store, services.connectivity), [services, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <RehydrationGate>
                <PresentationProviders>{children}</PresentationProviders>
              </RehydrationGate>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RehydrationGate({ children }) {
  return useSelector(selectIsRehydrated) ? children : null;
}

function PresentationProviders({ children }) {
  const { haptics } = useServices();
  const { appearance, language } = usePreferences();
  // The theme changes after i18n, so a component that only formats values renders them translated.
  const activeLanguage = useTranslation().i18n.language;
  const playSelectionHaptic = useCallback(() => haptics.playFeedback('selection'), [haptics]);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <SelectionHapticsContext value={playSelectionHaptic}>
      <ThemeProvider appearance={appearance} language={activeLanguage}>
        {children}
        <ToastOutlet />
      </ThemeProvider>
    </SelectionHapticsContext>
  );
}
