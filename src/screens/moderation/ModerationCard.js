import { StyleSheet, View } from 'react-native';

import { Card, ThemedText } from '../../components/ui';
import { useStyles } from '../../theme';
import { formatTimeSince } from '../../utils/dates';

/** A card whose first row holds `badges` and the time elapsed since `createdAt`. */
export function ModerationCard({ badges, createdAt, children }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.badges}>{badges}</View>
        <ThemedText variant="subtitle" color="onSurfaceMuted" style={styles.time}>
          {formatTimeSince(createdAt)}
        </ThemedText>
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    header: { flexDirection: 'row', gap: spacing.sm },
    badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.iconGap },
    time: { marginTop: spacing.xxs },
  });
