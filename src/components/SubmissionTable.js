import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultField } from '../services/api';
import { useStyles } from '../theme';
import { formatScore, joinDetails } from '../utils/formatters';
import { getMatchSides } from '../utils/matches';
import { Icon, ThemedText } from './ui';

function buildRows(t, match, submissions) {
  return [
    {
      label: match.homeClub.name,
      fields: [ResultField.HOME_RUNS, ResultField.HOME_WICKETS],
      values: submissions.map(result => formatScore(result.homeRuns, result.homeWickets)),
    },
    {
      label: match.awayClub.name,
      fields: [ResultField.AWAY_RUNS, ResultField.AWAY_WICKETS],
      values: submissions.map(result => formatScore(result.awayRuns, result.awayWickets)),
    },
    {
      label: t('matches.submissions.winner'),
      fields: [ResultField.WINNER_CLUB_ID],
      values: submissions.map(({ winnerClubId }) =>
        winnerClubId ? getMatchSides(match, winnerClubId).club.name : t('matches.result.draw'),
      ),
    },
  ];
}

/** The submitted results side by side, with the rows that differ highlighted. */
export function SubmissionTable({ match, submissions, differingFields, getColumnTitle }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.headerRow]}>
        <View style={styles.cell} />
        {submissions.map(submission => (
          <ThemedText
            key={submission.clubId}
            variant="caption"
            weight="bold"
            numberOfLines={3}
            color="onSurfaceMuted"
            align="right"
            style={styles.cell}
          >
            {getColumnTitle(submission.clubId)}
          </ThemedText>
        ))}
      </View>
      {buildRows(t, match, submissions).map(({ fields, label, values }) => (
        <SubmissionRow
          key={fields[0]}
          label={label}
          values={values}
          isDifferent={fields.some(field => differingFields.includes(field))}
        />
      ))}
    </View>
  );
}

function SubmissionRow({ label, values, isDifferent }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      aria-label={joinDetails(label, ...values, isDifferent && t('matches.submissions.differs'))}
      style={[styles.row, styles.valueRow, isDifferent && styles.differentRow]}
    >
      <View style={[styles.cell, styles.labelCell]}>
        {isDifferent && <Icon name="alert-circle" size="xs" color="warning" />}
        <ThemedText
          variant="subtitle"
          color="onSurfaceVariant"
          numberOfLines={2}
          style={styles.cell}
        >
          {label}
        </ThemedText>
      </View>
      {values.map((value, index) => (
        <ThemedText
          key={index}
          variant="label"
          color={isDifferent ? 'warning' : 'onSurface'}
          align="right"
          isTabular
          numberOfLines={2}
          style={styles.cell}
        >
          {value}
        </ThemedText>
      ))}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    table: { gap: spacing.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
    },
    headerRow: { alignItems: 'flex-end' },
    valueRow: {
      minHeight: sizes.smallButton,
      paddingVertical: spacing.xs,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surfaceVariant,
    },
    differentRow: { backgroundColor: colors.warningContainer },
    cell: { flex: 1 },
    labelCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
