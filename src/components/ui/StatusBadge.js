import { StyleSheet, View } from 'react-native';

import { tones, useStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** @param {{ tone?: 'primary' | 'neutral' | 'warning' | 'error' | 'highlight' | 'solid' }} props */
export function StatusBadge({ label, icon, tone = 'primary', style, ...viewProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { background, foreground } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]} {...viewProps}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <ThemedText
        variant="caption"
        weight="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

export function BadgeRow({ style, children }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.row, style]}>{children}</View>;
}

const createStyles = ({ borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      minHeight: sizes.badge,
      paddingVertical: spacing.xxs,
      paddingHorizontal: spacing.sm + sizes.border,
      borderRadius: borderRadii.full,
    },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    label: { flexShrink: 1 },
  });
