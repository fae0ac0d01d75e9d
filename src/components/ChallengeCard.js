import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { formatDate, formatTime } from '../utils/dates';
import { formatDistance, formatEntryFee, joinDetails } from '../utils/formatters';
import { ClubCardHeader } from './ClubCardHeader';
import { Card, ThemedText } from './ui';

/**
 * @param {object} props
 * @param {object} [props.club] The club to show; by default the one that posted `challenge`.
 * @param {React.ReactNode} [props.badge] Replaces the trust badge.
 */
export function ChallengeCard({ challenge, club = challenge.fromClub, badge, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const venue = joinDetails(challenge.venueName, formatDistance(challenge.distanceKm));

  return (
    <Card onPress={onPress} style={styles.card}>
      <ClubCardHeader club={club} subtitle={venue} badge={badge} />
      <View style={styles.terms}>
        <Term label={formatDate(challenge.startAt)} value={formatTime(challenge.startAt)} />
        <Term label={t('cricket.terms.overs')} value={challenge.overs} />
        <Term
          label={t('cricket.terms.ball')}
          value={t(`cricket.ballTypes.${challenge.ballType}`)}
        />
        <Term label={t('cricket.terms.entry')} value={formatEntryFee(challenge.entryFeeInr)} />
      </View>
    </Card>
  );
}

function Term({ label, value }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.term}>
      <ThemedText variant="overline" color="onSurfaceMuted">
        {label}
      </ThemedText>
      <ThemedText variant="rowTitle" weight="bold">
        {value}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    terms: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.surfaceVariant,
    },
    term: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  });
