import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';

/** Stretches its buttons across one row, and wraps those that do not fit onto the next. */
export function ButtonRow({ children }) {
  const styles = useStyles(createStyles);
  const buttons = Children.toArray(children);
  const isPair = buttons.length === 2;

  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, isPair && styles.halfCell]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.sm,
      marginHorizontal: -spacing.xs,
    },
    cell: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
    // Just under half, so that pixel rounding cannot wrap the second button.
    halfCell: { minWidth: '48%' },
  });
