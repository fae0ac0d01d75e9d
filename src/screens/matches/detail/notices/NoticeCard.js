import { StyleSheet, View } from 'react-native';

import { Card, IconTile, ThemedText } from '../../../../components/ui';
import { useStyles } from '../../../../theme';

export function NoticeCard({ icon, tone, title, message, children }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <ThemedText role="heading" weight="bold">
            {title}
          </ThemedText>
          <ThemedText variant="subtitle" color="onSurfaceVariant">
            {message}
          </ThemedText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    header: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1, gap: spacing.xxs },
  });
