import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/query';
import { NavigationHeader, Screen } from '../../components/ui';
import { useGetClubQuery } from '../../services/api';

/** The root of a club's screens: `children(club, query)`, or the query's state below `title`. */
export function ClubLoader({ clubId, title, children, ...queryViewProps }) {
  const { t } = useTranslation();
  const query = useGetClubQuery({ clubId });

  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={<NavigationHeader title={title} />}
        notFoundTitle={t('clubs.notFound')}
        {...queryViewProps}
      >
        {club => children(club, query)}
      </QueryView>
    </Screen>
  );
}
