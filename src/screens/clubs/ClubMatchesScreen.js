import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClubCardHeader } from '../../components/ClubCardHeader';
import { MatchListItem } from '../../components/MatchListItem';
import { PagedList } from '../../components/query';
import { EmptyView, HeroCard, NavigationHeader, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api, useGetClubQuery } from '../../services/api';
import { useStyles } from '../../theme';
import { ClubRecord } from './detail/ClubRecord';

export function ClubMatchesScreen({ route }) {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = usePagedQuery(api.endpoints.listClubMatches, { clubId });
  const renderRow = useCallback(
    ({ item }) => <MatchListItem match={item} clubId={clubId} variant="logo" />,
    [clubId],
  );

  return (
    <Screen>
      <NavigationHeader title={t('clubs.matches.title')} />
      <PagedList
        query={query}
        ListHeaderComponent={<ClubRecordCard clubId={clubId} />}
        renderItem={renderRow}
        emptyView={
          <EmptyView
            title={t('common.noMatchesPlayed')}
            message={t('clubs.matches.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function ClubRecordCard({ clubId }) {
  const styles = useStyles(createStyles);
  // Club detail, which opens this screen, has already requested the club.
  const { currentData: club } = useGetClubQuery({ clubId }, { refetchOnMountOrArgChange: false });

  if (!club) {
    return null;
  }

  return (
    <HeroCard style={styles.card}>
      <ClubCardHeader club={club} subtitle={club.locality} />
      <ClubRecord club={club} />
    </HeroCard>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md, marginBottom: spacing.sm, marginHorizontal: spacing.screenMargin },
  });
