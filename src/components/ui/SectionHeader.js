import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Button } from './Button';
import { ThemedText } from './ThemedText';

export function SectionHeader({ title, actionLabel, onAction, trailing, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.header, style]}>
      <ThemedText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </ThemedText>
      {trailing}
      {actionLabel && (
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
    },
    action: { alignItems: 'flex-end' },
    title: { flex: 1, paddingVertical: spacing.xs },
  });
