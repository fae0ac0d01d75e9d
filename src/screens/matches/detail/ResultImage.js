import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TappaWordmark } from '../../../components/TappaWordmark';
import { Card, HeroSurface, Icon, ThemedText } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatters';
import { formatTerms } from '../../../utils/terms';
import { listClubScores } from '../matchSelectors';
import { ResultHeadline } from '../ResultHeadline';
import { ScoreText } from '../ScoreText';
import { WinnerEmblem } from './WinnerEmblem';

/** The picture of a completed `match`. `ref` receives the view to capture. */
export function ResultImage({ match, ref }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const scores = listClubScores(match, match.result);
  const { overs, venue } = formatTerms(match);

  return (
    <HeroSurface ref={ref} aria-hidden collapsable={false} style={styles.image}>
      <View style={styles.header}>
        <TappaWordmark />
        <UnscaledText variant="label">{formatDate(match.startAt)}</UnscaledText>
      </View>
      <WinnerEmblem scores={scores} />
      <ResultHeadline
        match={match}
        result={match.result}
        variant="headline"
        allowFontScaling={false}
      />
      <View style={styles.scores}>
        {scores.map(({ club, ...score }) => (
          <Card key={club.id} variant="filled" style={styles.score}>
            <ScoreText {...score} size="large" />
            <UnscaledText variant="label" numberOfLines={2}>
              {club.name}
            </UnscaledText>
          </Card>
        ))}
      </View>
      <View>
        <UnscaledText variant="subtitle" weight="semiBold" numberOfLines={1}>
          {joinDetails(overs, venue)}
        </UnscaledText>
        <View style={styles.source}>
          <Icon name="check-decagram" size="xs" color="primary" />
          <UnscaledText variant="subtitle" color="onSurfaceMuted">
            {t(`matches.scorecard.sources.${match.endReason}`)}
          </UnscaledText>
        </View>
      </View>
    </HeroSurface>
  );
}

// The sender's font size setting must not change the picture.
function UnscaledText(textProps) {
  return <ThemedText align="center" allowFontScaling={false} {...textProps} />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    image: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    scores: { flexDirection: 'row', gap: spacing.sm },
    score: { flex: 1, alignItems: 'center', padding: spacing.sm, paddingBottom: spacing.md },
    source: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
  });
