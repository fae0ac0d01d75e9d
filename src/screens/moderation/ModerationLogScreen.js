import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/query';
import { EmptyView, NavigationHeader, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../services/api';
import { RulingCard } from './RulingCard';

const renderRow = ({ item }) => <RulingCard key={item.id} ruling={item} />;

export function ModerationLogScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listRulings);

  return (
    <Screen>
      <NavigationHeader title={t('moderation.log.title')} />
      <PagedList
        query={query}
        variant="card"
        renderItem={renderRow}
        emptyView={
          <EmptyView
            illustration="shield"
            title={t('moderation.log.emptyTitle')}
            message={t('moderation.log.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
