import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';

export function Spinner({ size = 'small', color = 'primary' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}
