import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge, ThemedText } from '../../../components/ui';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/formatters';
import { formatTerms } from '../../../utils/terms';
import { ResultScorecard } from '../ResultScorecard';

export function ResultHero({ match, onClubPress }) {
  const { t } = useTranslation();
  const { overs, venue, fee } = formatTerms(match);

  return (
    <>
      <StatusBadge
        label={t(`matches.scorecard.sources.${match.endReason}`)}
        icon="check-decagram"
        style={styles.badge}
      />
      <ResultScorecard match={match} result={match.result} onClubPress={onClubPress} />
      <View>
        <ThemedText variant="subtitle" weight="semiBold" align="center">
          {joinDetails(formatDate(match.startAt), venue)}
        </ThemedText>
        <ThemedText variant="subtitle" color="onSurfaceMuted" align="center">
          {joinDetails(
            overs,
            t(`challenges.terms.balls.${match.ballType}`),
            t('matches.scorecard.entryFee', { fee }),
          )}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
