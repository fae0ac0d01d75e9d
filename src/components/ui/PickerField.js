import { StyleSheet } from 'react-native';

import { useStyles } from '../../theme';
import { Icon } from './Icon';
import { LabeledControl } from './LabeledControl';
import { ScalingPressable } from './ScalingPressable';
import { ThemedText } from './ThemedText';

/** A field that shows the text `value` and opens a sheet, picker or screen when pressed. */
export function PickerField({
  label,
  'aria-label': accessibleName = label,
  value,
  placeholder,
  icon,
  trailingIcon = 'chevron-down',
  error,
  isInvalid = Boolean(error),
  onPress,
  ...fieldProps
}) {
  const styles = useStyles(createStyles);
  const text = value || placeholder;

  return (
    <LabeledControl label={label} error={error} {...fieldProps}>
      <ScalingPressable
        aria-label={accessibleName}
        aria-valuetext={text}
        onPress={onPress}
        style={[styles.control, isInvalid && styles.invalid]}
      >
        {icon && <Icon name={icon} color="primary" />}
        <ThemedText
          color={value ? 'onSurface' : 'onSurfaceMuted'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </ThemedText>
        {trailingIcon && <Icon name={trailingIcon} color="onSurfaceVariant" />}
      </ScalingPressable>
    </LabeledControl>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.cardPadding,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.field,
      backgroundColor: colors.surfaceVariant,
    },
    invalid: { borderWidth: sizes.activeBorder, borderColor: colors.error },
    value: { flexGrow: 1, flexShrink: 1 },
  });
