import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { iconSizes, useStyles, useTheme } from '../../theme';

/**
 * @param {object} props
 * @param {string} props.label Accessibility label.
 * @param {'plain' | 'tonal' | 'floating'} [props.variant]
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'onSurface',
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <PaperIconButton
      icon={icon}
      iconColor={colors[color]}
      size={iconSizes.lg}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    />
  );
}

const createStyles = ({ colors, borderRadii, boxShadows, sizes }) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      margin: 0,
      borderRadius: borderRadii.full,
    },
    tonal: { backgroundColor: colors.primaryContainer },
    floating: {
      // A border would shrink the touch target inside it.
      outlineWidth: sizes.border,
      outlineStyle: 'solid',
      outlineColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: boxShadows.floating,
    },
  });
