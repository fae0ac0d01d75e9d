import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Routes } from '../navigation/routes';
import { useWriteRestriction } from './useWriteRestriction';

/** Returns the `ActionMenuSheet` action that opens the report form for the target. */
export function useReportAction({ targetType, targetId, targetName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restriction = useWriteRestriction();

  return {
    label: t('common.report'),
    icon: 'flag-outline',
    description: restriction,
    disabled: restriction !== null,
    onPress: () => navigation.navigate(Routes.REPORT, { targetType, targetId, targetName }),
  };
}
