import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TermRow } from '../../../components/TermRow';
import { Card, SectionHeader } from '../../../components/ui';
import { useStyles } from '../../../theme';
import { formatDistance, joinDetails } from '../../../utils/formatters';
import { formatTerms, isVenueMoved } from '../../../utils/terms';

export function TermsCard({ challenge }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const terms = formatTerms(challenge);
  const previousTerms = challenge.parent ? formatTerms(challenge.parent) : terms;
  const distance = formatDistance(challenge.distanceKm);
  const club = challenge.fromClub.name;
  const title = challenge.parent
    ? t('challenges.detail.counterHeading', { club })
    : t('challenges.detail.offerHeading', { club });

  return (
    <View>
      <SectionHeader title={title} style={styles.heading} />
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
          label={joinDetails(
            t('challenges.terms.venue'),
            distance && t('common.distanceFromHome', { distance }),
          )}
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
    heading: { paddingVertical: spacing.sm },
    card: { gap: spacing.lg },
  });
