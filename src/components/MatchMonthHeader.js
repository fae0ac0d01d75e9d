import { StyleSheet } from 'react-native';

import { useStyles } from '../theme';
import { formatMonthYear } from '../utils/dates';
import { SectionHeader } from './ui';

/** Names the month of `match`, unless the row above it, `previousMatch`, has the same month. */
export function MatchMonthHeader({ match, previousMatch }) {
  const styles = useStyles(createStyles);
  const month = formatMonthYear(match.startAt);
  const isFirstOfMonth = !previousMatch || formatMonthYear(previousMatch.startAt) !== month;

  return isFirstOfMonth && <SectionHeader title={month} style={styles.header} />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { marginBottom: spacing.xs },
  });
