import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { ThemedText } from './ThemedText';
import { useSelectionHandler } from './useSelectionHandler';

/**
 * A pill inside a full-size touch target. With `isSelected` and no dropdown it is a checkbox.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.leading] An element in place of `icon`.
 * @param {boolean} [props.isDropdown] Shows that a press opens a sheet.
 */
export function Chip({
  label,
  icon,
  leading,
  isSelected,
  isDropdown = false,
  onPress,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const handlePress = useSelectionHandler(onPress);
  const isToggle = isSelected !== undefined && !isDropdown;
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';

  return (
    <ScalingPressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isToggle ? isSelected : undefined}
      onPress={handlePress}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size="sm" color={color} />}
        <ThemedText
          variant="bodySmall"
          weight={isSelected ? 'bold' : 'semiBold'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </ThemedText>
        {isDropdown && <Icon name="chevron-down" size="sm" color={color} />}
      </View>
    </ScalingPressable>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    target: {
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.iconGap,
      minHeight: sizes.chip,
      paddingHorizontal: spacing.md,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.full,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    label: { flexShrink: 1 },
  });
