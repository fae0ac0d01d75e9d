import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClubCardHeader } from '../../components/ClubCardHeader';
import { LinkedPlayerListItem } from '../../components/LinkedPlayerListItem';
import { QueryRefreshControl } from '../../components/query';
import { HeroCard, ListPlaceholder, NavigationHeader } from '../../components/ui';
import { useStyles } from '../../theme';
import { MatchLoader } from './MatchLoader';
import { OutcomeBadge } from './OutcomeBadge';

export function MatchPlayersScreen({ route }) {
  const { t } = useTranslation();
  const header = <NavigationHeader title={t('matches.players.title')} />;

  return (
    <MatchLoader
      matchId={route.params.matchId}
      fallbackHeader={header}
      placeholder={<ListPlaceholder />}
    >
      {(match, query) => (
        <>
          {header}
          <AttendeeList match={match} query={query} />
        </>
      )}
    </MatchLoader>
  );
}

function AttendeeList({ match, query }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const sections = [match.homeClub, match.awayClub].map(club => ({
    key: club.id,
    club,
    data: match.attendees.filter(({ clubId }) => clubId === club.id).map(({ player }) => player),
  }));

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <ClubHeader club={section.club} playerCount={section.data.length} result={match.result} />
      )}
      renderItem={({ item: player }) => <LinkedPlayerListItem player={player} />}
      stickySectionHeadersEnabled
      refreshControl={<QueryRefreshControl query={query} />}
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
    />
  );
}

function ClubHeader({ club, playerCount, result }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <HeroCard>
        <ClubCardHeader
          club={club}
          subtitle={
            playerCount > 0
              ? t('cricket.playerCount', { count: playerCount })
              : t('matches.players.empty')
          }
          badge={result && <OutcomeBadge result={result} clubId={club.id} />}
        />
      </HeroCard>
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    list: { paddingHorizontal: spacing.screenMargin },
    header: { paddingVertical: spacing.sm, backgroundColor: colors.background },
  });
