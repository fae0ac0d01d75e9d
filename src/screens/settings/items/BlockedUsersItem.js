import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../../components/ui';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { Routes } from '../../../navigation/routes';
import { api } from '../../../services/api';

export function BlockedUsersItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, hasNextPage } = usePagedQuery(api.endpoints.listBlockedUsers);

  return (
    <ListItem
      icon="account-cancel-outline"
      title={t('safety.blocked.title')}
      value={hasNextPage ? t('settings.partialCount', { number: items.length }) : items.length}
      onPress={() => navigation.navigate(Routes.BLOCKED_USERS)}
    />
  );
}
