import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TermRow } from '../../../components/TermRow';
import { Card, SectionHeader } from '../../../components/ui';
import { useDistanceKm } from '../../../hooks/useDistanceKm';
import { useStyles } from '../../../theme';
import { formatDistance, joinDetails } from '../../../utils/formatters';
import { buildVenueValue, formatTerms, isVenueMoved } from '../../../utils/terms';

function formatHeading(t, { parent, fromClub }, isSender) {
  if (isSender) {
    return parent
      ? t('challenges.detail.ownCounterHeading')
      : t('challenges.detail.ownOfferHeading');
  }
  return parent
    ? t('challenges.detail.counterHeading', { club: fromClub.name })
    : t('challenges.detail.offerHeading', { club: fromClub.name });
}

export function TermsCard({ challenge, isSender }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const terms = formatTerms(challenge);
  const previousTerms = challenge.parent ? formatTerms(challenge.parent) : terms;
  const distanceKm = useDistanceKm(buildVenueValue(challenge));

  return (
    <View>
      <SectionHeader title={formatHeading(t, challenge, isSender)} />
      <Card style={styles.card}>
        <TermRow
          icon="calendar"
          label={t('startTime.label')}
          value={terms.time}
          previousValue={previousTerms.time}
        />
        <TermRow
          icon="cricket"
          label={joinDetails(
            t('cricket.terms.overs'),
            t(`challenges.terms.balls.${challenge.ballType}`),
          )}
          value={terms.overs}
          previousValue={previousTerms.overs}
        />
        <TermRow
          icon="map-marker-outline"
          label={joinDetails(t('challenges.terms.venue'), formatDistance(distanceKm))}
          value={terms.venue}
          previousValue={previousTerms.venue}
          isChanged={isVenueMoved(challenge.parent ?? challenge, challenge)}
        />
        <TermRow
          icon="currency-inr"
          label={t('challenges.terms.entryFeePerTeam')}
          value={terms.fee}
          previousValue={previousTerms.fee}
        />
      </Card>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.lg },
  });
