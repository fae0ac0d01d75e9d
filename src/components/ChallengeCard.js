import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { formatDate, formatTimeOfDay } from '../utils/dates';
import { formatDistance, formatEntryFee, joinDetails } from '../utils/formatters';
import { formatTerms } from '../utils/terms';
import { ClubCardHeader } from './ClubCardHeader';
import { Card, ThemedText } from './ui';

// The minimum widths align the columns of all cards.
const MIN_DATE_WIDTH = 82;
const MIN_TERM_WIDTH = 56;

/**
 * @param {object} props
 * @param {object} [props.club] The club to show; by default the one that posted `challenge`.
 * @param {string} [props.title] Replaces the club's name.
 * @param {React.ReactNode} [props.badge] Replaces the trust badge.
 * @param {boolean} [props.isCompact] Shows only the main terms, on one line.
 */
export function ChallengeCard({
  challenge,
  club = challenge.fromClub,
  title,
  badge,
  isCompact = false,
  onPress,
}) {
  const styles = useStyles(createStyles);

  return (
    <Card onPress={onPress} style={styles.card}>
      <ClubCardHeader
        club={club}
        title={title}
        subtitle={challenge.venueName}
        detail={formatDistance(challenge.distanceKm)}
        badge={badge}
      />
      {isCompact ? <TermsLine challenge={challenge} /> : <TermsTable challenge={challenge} />}
    </Card>
  );
}

function TermsLine({ challenge }) {
  const { time, overs, fee } = formatTerms(challenge);

  return (
    <ThemedText variant="subtitle" weight="semiBold">
      {joinDetails(time, overs, fee)}
    </ThemedText>
  );
}

function TermsTable({ challenge: { startAt, overs, ballType, entryFeeInr } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.terms}>
      <View style={styles.termPair}>
        <Term
          label={formatDate(startAt)}
          value={formatTimeOfDay(startAt)}
          minWidth={MIN_DATE_WIDTH}
        />
        <Term label={t('cricket.terms.overs')} value={overs} minWidth={0} />
      </View>
      <View style={styles.termPair}>
        <Term label={t('cricket.terms.ball')} value={t(`cricket.ballTypes.${ballType}`)} />
        <Term label={t('cricket.terms.entry')} value={formatEntryFee(entryFeeInr)} />
      </View>
    </View>
  );
}

function Term({ label, value, minWidth = MIN_TERM_WIDTH }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.term, { minWidth }]}>
      <ThemedText variant="overline" color="onSurfaceMuted">
        {label}
      </ThemedText>
      <ThemedText variant="rowTitle" weight="bold">
        {value}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    terms: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surfaceVariant,
    },
    // Large text wraps the second pair.
    termPair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
    term: { flexGrow: 1, gap: spacing.xxs, paddingVertical: spacing.xxs },
  });
