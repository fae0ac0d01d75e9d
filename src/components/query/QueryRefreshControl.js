import { RefreshControl } from 'react-native';

import { useQueryRefresh } from '../../hooks/useQueryRefresh';
import { useTheme } from '../../theme';

/**
 * A scroll view's `refreshControl` that refetches `query`. On Android the scroll view passes
 * itself and its layout style in `injectedProps`.
 */
export function QueryRefreshControl({ query, ...injectedProps }) {
  const { colors } = useTheme();
  const { isRefreshing, onRefresh } = useQueryRefresh(query);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
      {...injectedProps}
    />
  );
}
