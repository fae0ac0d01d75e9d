import { StyleSheet, View } from 'react-native';

import { PostChallengeButton } from '../../components/CreateButtons';
import { useCaptainedClubs } from '../../hooks/useCaptainedClubs';
import { useStyles } from '../../theme';
import { HomeShortcuts } from './HomeShortcuts';
import { LaterMatches } from './LaterMatches';
import { NearbyChallenges } from './NearbyChallenges';
import { NextMatchCard } from './NextMatchCard';
import { NoMatchesView } from './NoMatchesView';
import { PendingAnswers } from './PendingAnswers';

/** @param {{ home: import('../../services/api/generated/types').HomeResponse }} props */
export function HomeFeed({ home }) {
  const styles = useStyles(createStyles);
  const isCaptain = useCaptainedClubs().length > 0;
  const [nextMatch, ...laterMatches] = home.upcomingMatches;

  return (
    <View style={styles.feed}>
      {nextMatch && <NextMatchCard userMatch={nextMatch} />}
      <HomeShortcuts isCaptain={isCaptain} />
      <View style={styles.sections}>
        <PendingAnswers home={home} />
        {!nextMatch && (
          <View style={styles.fullWidth}>
            <NoMatchesView isCaptain={isCaptain} recruitingClubCount={home.recruitingClubCount} />
          </View>
        )}
        {laterMatches.length > 0 && <LaterMatches userMatches={laterMatches} />}
        {nextMatch && isCaptain && <PostChallengeButton variant="tonal" />}
        {home.nearbyChallenges.length > 0 && (
          <NearbyChallenges challenges={home.nearbyChallenges} />
        )}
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
