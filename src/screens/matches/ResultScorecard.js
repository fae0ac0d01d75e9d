import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { Card, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';
import { listClubScores } from './matchSelectors';
import { ResultHeadline } from './ResultHeadline';
import { ScoreText } from './ScoreText';

const VARIANTS_BY_SIZE = {
  large: { headline: 'headline', logo: 'lg', name: 'body' },
  small: { headline: 'title', logo: 'sm', name: 'rowTitle' },
};

/** The winner and both scores of `result`. `size` is "small" inside a card. */
export function ResultScorecard({ match, result, size = 'large', onClubPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const variants = VARIANTS_BY_SIZE[size];

  return (
    <View style={styles.scorecard}>
      <ResultHeadline match={match} result={result} variant={variants.headline} />
      {listClubScores(match, result).map(({ club, ...score }) => (
        <Card
          key={club.id}
          accessible
          aria-label={t('matches.scorecard.score', { ...score, club: club.name })}
          variant="filled"
          onPress={onClubPress && (() => onClubPress(club))}
          style={[styles.row, styles[size]]}
        >
          <ClubLogo club={club} size={variants.logo} />
          <ThemedText variant={variants.name} weight="bold" numberOfLines={2} style={styles.name}>
            {club.name}
          </ThemedText>
          <ScoreText {...score} size={size} />
        </Card>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    scorecard: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center' },
    large: { gap: spacing.md, paddingVertical: spacing.md },
    small: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
    name: { flex: 1 },
  });
