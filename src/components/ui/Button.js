import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  outline: { background: 'surface', foreground: 'onSurface' },
  danger: { background: 'errorContainer', foreground: 'error' },
  text: { background: 'transparent', foreground: 'primary' },
};

const TEXT_VARIANT_BY_SIZE = { large: 'body', small: 'bodySmall' };

function getButtonColors(variant, disabled) {
  if (!disabled) {
    return VARIANT_COLORS[variant];
  }
  const background = variant === 'text' ? 'transparent' : 'surfaceVariant';
  return { background, foreground: 'onSurfaceMuted' };
}

/**
 * A pill inside a full-size touch target. Paper's Button cannot be drawn smaller than its target
 * and truncates its label at one line.
 *
 * @param {object} props
 * @param {'primary' | 'tonal' | 'outline' | 'danger' | 'text'} [props.variant]
 * @param {'large' | 'small'} [props.size]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isDimmed = disabled && !isBusy;
  const hasBorder = variant === 'outline' || (isDimmed && variant !== 'text');
  const { background, foreground } = getButtonColors(variant, isDimmed);
  const fillStyle = { backgroundColor: colors[background] };

  return (
    <ScalingPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View
        style={[styles.pill, styles[size], styles[variant], hasBorder && styles.border, fillStyle]}
      >
        {isBusy && <Spinner color={foreground} />}
        {icon && !isBusy && <Icon name={icon} color={foreground} />}
        <ThemedText
          variant={TEXT_VARIANT_BY_SIZE[size]}
          weight="bold"
          color={foreground}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
    </ScalingPressable>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderRadius: borderRadii.full,
    },
    large: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
    small: { minHeight: sizes.smallButton, paddingHorizontal: spacing.cardPadding },
    border: { borderWidth: sizes.border, borderColor: colors.outline },
    text: { paddingHorizontal: 0 },
    label: { flexShrink: 1 },
  });
