import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem, StatusBadge } from '../../../components/ui';
import { Routes } from '../../../navigation/routes';
import { useGetModerationCountsQuery } from '../../../services/api';

export function ModerationItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useGetModerationCountsQuery();
  const count = counts ? counts.reviewCount + counts.disputeCount : 0;

  return (
    <ListItem
      icon="shield-account-outline"
      title={t('moderation.title')}
      trailing={
        count > 0 && <StatusBadge tone="warning" label={t('settings.waitingCount', { count })} />
      }
      hasChevron
      onPress={() => navigation.navigate(Routes.MODERATION_QUEUE)}
    />
  );
}
