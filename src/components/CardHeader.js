import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme';
import { ThemedText } from './ui';

/** The first row of a card. A long `subtitle` is truncated, and the `detail` after it never is. */
export function CardHeader({ leading, title, subtitle, detail, badge }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <ThemedText weight="bold" numberOfLines={2} style={styles.fill}>
            {title}
          </ThemedText>
          {badge}
        </View>
        <View style={styles.subtitleRow}>
          <ThemedText
            variant="subtitle"
            color="onSurfaceMuted"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </ThemedText>
          {Boolean(detail) && (
            <ThemedText variant="subtitle" color="onSurfaceMuted">
              {`· ${detail}`}
            </ThemedText>
          )}
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    subtitleRow: {
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: spacing.xs,
      marginTop: spacing.xxs,
    },
    subtitle: { flexShrink: 1 },
  });
