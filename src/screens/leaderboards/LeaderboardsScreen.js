import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationBanner } from '../../components/places';
import { PagedList } from '../../components/query';
import { Screen, TabHeader } from '../../components/ui';
import { LeaderboardPeriod, LeaderboardScope } from '../../services/api';
import { useStyles } from '../../theme';
import { formatLocalityName } from '../../utils/formatters';
import { splitTopEntries } from './entries';
import { LeaderboardFilters } from './LeaderboardFilters';
import { LeaderboardRow } from './LeaderboardRow';
import { NoRowsView } from './NoRowsView';
import { OwnRankBar } from './OwnRankBar';
import { RankingExplanationButton } from './RankingExplanationButton';
import { TopThreePlaceholder, TopThreeRanks } from './TopThreeRanks';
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
  const listRef = useRef(null);
  const [filters, setFilters] = useState(INITIAL_FILTERS);
  const { query, entries, ownEntry } = useLeaderboard(filters);
  const { topEntries, otherEntries } = splitTopEntries(entries);
  const isLoaded = Boolean(query.firstPage);
  const isEmpty = entries.length === 0;
  const updateFilters = changes => setFilters({ ...filters, ...changes });

  useScrollToTop(listRef);

  return (
    <Screen>
      <TabHeader title={t('tabBar.leaderboards')}>
        <RankingExplanationButton />
      </TabHeader>
      <LeaderboardFilters filters={filters} onChange={updateFilters} />
      <PagedList
        // Each leaderboard opens at its top.
        key={JSON.stringify(filters)}
        ref={listRef}
        query={query}
        data={otherEntries}
        renderItem={filters.scope === LeaderboardScope.INDIA ? renderNationalRow : renderLocalRow}
        ListHeaderComponent={
          <>
            {filters.scope === LeaderboardScope.NEARBY && <LocationBanner style={styles.banner} />}
            {isLoaded || query.isError ? (
              <TopThreeRanks entries={topEntries} />
            ) : (
              <TopThreePlaceholder />
            )}
          </>
        }
        emptyView={<NoRowsView filters={filters} isEmpty={isEmpty} onChange={updateFilters} />}
      />
      {!isEmpty && <OwnRankBar segment={filters.segment} entry={ownEntry} />}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: {
      marginHorizontal: spacing.screenMargin,
      marginTop: spacing.xs,
      marginBottom: spacing.sm,
    },
  });
