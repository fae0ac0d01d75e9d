import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/query';
import { NavigationHeader, Screen } from '../../components/ui';
import { useGetMatchQuery } from '../../services/api';

/** A screen that renders `children(match, query)` once the match has loaded. */
export function MatchLoader({ matchId, children, ...queryViewProps }) {
  const { t } = useTranslation();
  const query = useGetMatchQuery({ matchId });

  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={<NavigationHeader title={t('matches.detail.title')} />}
        notFoundTitle={t('matches.detail.notFound')}
        {...queryViewProps}
      >
        {match => children(match, query)}
      </QueryView>
    </Screen>
  );
}
