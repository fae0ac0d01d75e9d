import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationBanner } from '../../components/places';
import { PagedList } from '../../components/query';
import { Screen, TabHeader } from '../../components/ui';
import { LeaderboardPeriod, LeaderboardScope } from '../../services/api';
import { useStyles } from '../../theme';
import { formatLocalityName } from '../../utils/formatters';
import { EmptyLeaderboardView } from './EmptyLeaderboardView';
import { splitTopEntries } from './entries';
import { LeaderboardFilters } from './LeaderboardFilters';
import { LeaderboardRow } from './LeaderboardRow';
import { OwnRankBar } from './OwnRankBar';
import { RankingExplanationButton } from './RankingExplanationButton';
import { TopThreeRanks } from './TopThreeRanks';
import { LeaderboardSegment, useLeaderboard } from './useLeaderboard';

const INITIAL_FILTERS = {
  segment: LeaderboardSegment.CLUBS,
  scope: LeaderboardScope.NEARBY,
  period: LeaderboardPeriod.ALL_TIME,
};

const renderNationalRow = ({ item }) => <LeaderboardRow entry={item} detail={item.locality} />;
const renderLocalRow = ({ item }) => (
  <LeaderboardRow entry={item} detail={formatLocalityName(item.locality)} />
);

export function LeaderboardsScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const { query, entries, ownEntry } = useLeaderboard(filters);
  const { topEntries, otherEntries } = splitTopEntries(entries);
  const isEmpty = entries.length === 0;
  const updateFilters = changes => setFilters({ ...filters, ...changes });

  return (
    <Screen>
      <TabHeader title={t('tabBar.leaderboards')}>
        <RankingExplanationButton />
      </TabHeader>
      <LeaderboardFilters filters={filters} onChange={updateFilters} />
      <PagedList
        // Each leaderboard opens at its top.
        key={JSON.stringify(filters)}
        query={query}
        data={otherEntries}
        renderItem={filters.scope === LeaderboardScope.INDIA ? renderNationalRow : renderLocalRow}
        ListHeaderComponent={
          <>
            {filters.scope === LeaderboardScope.NEARBY && <LocationBanner style={styles.banner} />}
            <TopThreeRanks entries={topEntries} />
          </>
        }
        emptyView={
          isEmpty ? <EmptyLeaderboardView filters={filters} onChange={updateFilters} /> : null
        }
      />
      {query.firstPage && <OwnRankBar segment={filters.segment} entry={ownEntry} />}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.md },
  });
