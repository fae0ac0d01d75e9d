import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the label and the press handler of a button that opens `entry`. */
export function useEntryButtonProps(entry) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    'aria-label': t('leaderboards.entryLabel', { replace: entry }),
    onPress: () => navigation.navigate(entry.route.name, entry.route.params),
  };
}
