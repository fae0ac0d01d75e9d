import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MatchListItem } from '../../components/MatchListItem';
import { PagedList } from '../../components/query';
import {
  Button,
  EmptyView,
  NavigationHeader,
  Screen,
  SectionHeader,
  SegmentedTabs,
  StatusBadge,
} from '../../components/ui';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { useOpenDiscover } from '../../hooks/useOpenDiscover';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { DiscoverSegment } from '../../navigation/routes';
import { api, MatchPeriod, MatchStatus } from '../../services/api';
import { useStyles } from '../../theme';
import { formatMonthYear } from '../../utils/dates';
import { getAvailabilityState } from './availabilityStates';

export function UserMatchesScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [period, setPeriod] = useState(MatchPeriod.UPCOMING);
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
        keyExtractor={({ match }) => match.id}
        renderItem={({ item, index }) => (
          <>
            <MonthHeader match={item.match} previousMatch={query.items[index - 1]?.match} />
            <MemoizedUserMatchItem userMatch={item} />
          </>
        )}
        emptyView={<EmptyPeriodView period={period} />}
      />
    </Screen>
  );
}

function MonthHeader({ match, previousMatch }) {
  const month = formatMonthYear(match.startAt);
  const isFirstOfMonth = !previousMatch || formatMonthYear(previousMatch.startAt) !== month;

  return isFirstOfMonth && <SectionHeader title={month} />;
}

function UserMatchItem({ userMatch }) {
  const { clubs } = useSignedInUser();
  const { match, clubId, available } = userMatch;
  const isAnswerShown = match.status === MatchStatus.SCHEDULED && available !== null;

  return (
    <MatchListItem
      match={match}
      clubId={clubId}
      isClubNamed={clubs.length > 1}
      badge={isAnswerShown && <AvailabilityBadge available={available} />}
    />
  );
}

const MemoizedUserMatchItem = memo(UserMatchItem);

function AvailabilityBadge({ available }) {
  const { t } = useTranslation();
  const { key, tone } = getAvailabilityState(available);
  return <StatusBadge label={t(`matches.squad.states.${key}`)} tone={tone} />;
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
