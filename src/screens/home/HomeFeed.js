import { StyleSheet, View } from 'react-native';

import { PostChallengeButton } from '../../components/CreateButtons';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { MatchPeriod } from '../../services/api';
import { useStyles } from '../../theme';
import { HomeShortcuts } from './HomeShortcuts';
import { MatchesSection } from './MatchesSection';
import { NearbyChallenges } from './NearbyChallenges';
import { NextMatchCard } from './NextMatchCard';
import { NoMatchesView } from './NoMatchesView';
import { NoNextMatchCard } from './NoNextMatchCard';
import { PendingAnswers } from './PendingAnswers';
import { RequestedClubs } from './RequestedClubs';
import { SentChallenges } from './SentChallenges';

/** @param {{ home: import('../../services/api/generated/types').HomeResponse }} props */
export function HomeFeed({ home }) {
  const styles = useStyles(createStyles);
  const isCaptain = useCaptainedClubs().length > 0;
  const [nextMatch, ...laterMatches] = home.upcomingMatches;
  const isBetweenMatches = !nextMatch && home.recentMatches.length > 0;

  return (
    <View style={styles.feed}>
      {nextMatch && <NextMatchCard userMatch={nextMatch} />}
      {isBetweenMatches && <NoNextMatchCard isCaptain={isCaptain} />}
      <HomeShortcuts isCaptain={isCaptain} />
      <View style={styles.sections}>
        <PendingAnswers home={home} />
        <MatchesSection period={MatchPeriod.UPCOMING} userMatches={laterMatches} />
        <SentChallenges count={home.sentChallengeCount} />
        <RequestedClubs clubs={home.requestedClubs} />
        {!nextMatch && !isBetweenMatches && (
          <View style={styles.fullWidth}>
            <NoMatchesView isCaptain={isCaptain} recruitingClubCount={home.recruitingClubCount} />
          </View>
        )}
        <MatchesSection period={MatchPeriod.PAST} userMatches={home.recentMatches} />
        {nextMatch && isCaptain && <PostChallengeButton variant="tonal" />}
        <NearbyChallenges challenges={home.nearbyChallenges} />
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    feed: { gap: spacing.sm, paddingBottom: spacing.md },
    sections: { gap: spacing.md, paddingHorizontal: spacing.screenMargin },
    fullWidth: { marginHorizontal: -spacing.screenMargin },
  });
