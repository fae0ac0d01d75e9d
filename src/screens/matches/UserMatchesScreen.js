import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MatchMonthHeader } from '../../components/MatchMonthHeader';
import { PagedList } from '../../components/query';
import { Button, EmptyView, NavigationHeader, Screen, SegmentedTabs } from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { useOpenDiscover } from '../../hooks/useOpenDiscover';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { DiscoverSegment } from '../../navigation/routes';
import { api, MatchPeriod } from '../../services/api';
import { useStyles } from '../../theme';
import { MatchSummaryCard } from './list/MatchSummaryCard';

const MemoizedMatchSummaryCard = memo(MatchSummaryCard);

export function UserMatchesScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [period, setPeriod] = useState(route.params?.period ?? MatchPeriod.UPCOMING);
  const query = usePagedQuery(api.endpoints.listUserMatches, { period });
  const periodOptions = Object.values(MatchPeriod).map(value => ({
    value,
    label: t(`matches.list.periods.${value}`),
  }));

  return (
    <Screen>
      <NavigationHeader title={t('matches.list.title')} />
      <SegmentedTabs
        options={periodOptions}
        value={period}
        onChange={setPeriod}
        style={styles.tabs}
      />
      <PagedList
        query={query}
        variant="card"
        keyExtractor={({ match }) => match.id}
        renderItem={({ item, index }) => (
          <>
            <MatchMonthHeader match={item.match} previousMatch={query.items[index - 1]?.match} />
            <MemoizedMatchSummaryCard userMatch={item} />
          </>
        )}
        emptyView={<EmptyPeriodView period={period} />}
      />
    </Screen>
  );
}

function EmptyPeriodView({ period }) {
  const { t } = useTranslation();
  const openDiscover = useOpenDiscover();
  const segment =
    useCaptainedClubs().length > 0 ? DiscoverSegment.CHALLENGES : DiscoverSegment.CLUBS;

  return (
    <EmptyView
      illustration="stumps"
      title={t(`matches.list.emptyTitles.${period}`)}
      message={t(`matches.list.emptyMessages.${period}`)}
    >
      <Button
        label={t(`matches.list.discover.${segment}`)}
        icon="compass-outline"
        onPress={() => openDiscover(segment)}
      />
    </EmptyView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tabs: { marginBottom: spacing.sm, marginHorizontal: spacing.screenMargin },
  });
