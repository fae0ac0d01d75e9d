import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { Card, TextSpan, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';
import { getMatchOutcome } from '../../utils/matches';
import { getClub } from './matchSelectors';

/** The winner and both scores of `result`, for a green surface. */
export function ResultScorecard({ match, result, onClubPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const scores = [
    { club: match.homeClub, runs: result.homeRuns, wickets: result.homeWickets },
    { club: match.awayClub, runs: result.awayRuns, wickets: result.awayWickets },
  ];

  return (
    <View style={styles.scorecard}>
      <ThemedText
        role="heading"
        variant="headline"
        color="primary"
        align="center"
        style={styles.headline}
      >
        {result.winnerClubId ? (
          <Trans
            i18nKey="matches.scorecard.winHeadline"
            components={{ club: <WinnerName club={getClub(match, result.winnerClubId)} /> }}
          />
        ) : (
          t('matches.scorecard.draw')
        )}
      </ThemedText>
      {scores.map(score => (
        <ScoreRow
          key={score.club.id}
          {...score}
          isMuted={getMatchOutcome(result, score.club.id) === 'loss'}
          onPress={onClubPress && (() => onClubPress(score.club))}
        />
      ))}
    </View>
  );
}

// Trans parses interpolated values as markup, so the name is passed as a prop instead.
function WinnerName({ club }) {
  return (
    <TextSpan weight="extraBold" color="onSurface">
      {club.name}
    </TextSpan>
  );
}

function ScoreRow({ club, runs, wickets, isMuted, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card
      accessible
      aria-label={t('matches.scorecard.score', { club: club.name, runs, wickets })}
      variant="filled"
      onPress={onPress}
      style={styles.row}
    >
      <ClubLogo club={club} size="lg" />
      <ThemedText weight="bold" numberOfLines={2} style={styles.name}>
        {club.name}
      </ThemedText>
      <View style={styles.score}>
        <ThemedText
          variant="score"
          allowFontScaling={false}
          color={isMuted ? 'onSurfaceMuted' : 'onSurface'}
          isTabular
        >
          {runs}
        </ThemedText>
        <ThemedText
          variant="sectionTitle"
          color={isMuted ? 'onSurfaceVariant' : 'primary'}
          isTabular
        >
          {`/${wickets}`}
        </ThemedText>
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    scorecard: { gap: spacing.sm },
    headline: { marginBottom: spacing.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    name: { flex: 1 },
    score: { flexDirection: 'row', alignItems: 'baseline' },
  });
