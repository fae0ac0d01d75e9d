import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** Small print, with an optional icon beside its first line. */
export function InlineNote({ icon, color = 'onSurfaceMuted', style, ...textProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.note, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size="xs" color={color} />
        </View>
      )}
      <ThemedText variant="subtitle" color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const createStyles = ({ spacing, typography }) =>
  StyleSheet.create({
    note: { flexDirection: 'row', gap: spacing.xs },
    icon: { height: typography.subtitle.lineHeight, justifyContent: 'center' },
    text: { flexShrink: 1 },
  });
