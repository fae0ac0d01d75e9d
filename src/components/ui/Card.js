import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { ScalingPressable } from './ScalingPressable';

/** @param {{ variant?: 'outlined' | 'filled', isPadded?: boolean, onPress?: () => void }} props */
export function Card({ variant = 'outlined', isPadded = true, style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? ScalingPressable : View;

  return (
    <Container
      style={[styles.card, styles[variant], isPadded && styles.padded, style]}
      {...containerProps}
    />
  );
}

const createStyles = ({ colors, borderRadii, boxShadows, sizes, spacing }) =>
  StyleSheet.create({
    card: { borderRadius: borderRadii.card, overflow: 'hidden' },
    outlined: {
      borderWidth: sizes.border,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: boxShadows.card,
    },
    filled: { backgroundColor: colors.surfaceVariant },
    padded: { padding: spacing.cardPadding },
  });
