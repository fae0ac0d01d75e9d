import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';

export function Spinner({ size = 'small', color = 'primary' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // Unlike View, ActivityIndicator does not translate aria-label on a phone.
  return (
    <ActivityIndicator accessibilityLabel={t('common.loading')} size={size} color={colors[color]} />
  );
}
