import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { formatDateParts } from '../utils/dates';
import { ThemedText } from './ui';

const TILE_SIZE = 48;

/** @param {{ date: string, caption?: 'weekday' | 'month' }} props */
export function DateTile({ date, caption = 'month' }) {
  const styles = useStyles(createStyles);
  const dateParts = formatDateParts(date);

  return (
    <View style={styles.tile}>
      <ThemedText variant="overline" color="primary">
        {dateParts[caption]}
      </ThemedText>
      <ThemedText variant="title" style={styles.day}>
        {dateParts.day}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    tile: {
      minWidth: TILE_SIZE,
      minHeight: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xxs,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surfaceVariant,
    },
    day: { marginVertical: -spacing.xxs },
  });
