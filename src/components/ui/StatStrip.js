import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { ThemedText } from './ThemedText';

/** A row of figures. Each of `stats` is `{ value, label }`. */
export function StatStrip({ stats, hasEqualColumns = false }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.strip}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={[styles.stat, hasEqualColumns && styles.equalColumn]}>
          <ThemedText variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </ThemedText>
          <ThemedText variant="overline" color="onSurfaceVariant" align="center">
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      borderRadius: borderRadii.card,
      backgroundColor: colors.surfaceVariant,
    },
    stat: { flexGrow: 1, minWidth: sizes.touchTarget, alignItems: 'center' },
    equalColumn: { flexBasis: 0 },
  });
