import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion, useStyles } from '../../theme';
import { ScalingPressable } from './ScalingPressable';
import { ThemedText } from './ThemedText';
import { useSelectionHandler } from './useSelectionHandler';

const INDICATOR_INSET = 3;
const FULL_WIDTH_PERCENT = 100;

const ROLE_ATTRIBUTES = {
  tab: { groupRole: 'tablist', stateAttribute: 'aria-selected' },
  radio: { groupRole: 'radiogroup', stateAttribute: 'aria-checked' },
};

/**
 * @param {object} props
 * @param {{ value: unknown, label: string }[]} props.options
 * @param {'tab' | 'radio'} [props.role] `radio` when the control is a form field.
 */
export function SegmentedTabs({ options, value, onChange, role = 'tab', style }) {
  const styles = useStyles(createStyles);
  const handleChange = useSelectionHandler(onChange);
  const selectedIndex = options.findIndex(option => option.value === value);
  const { groupRole, stateAttribute } = ROLE_ATTRIBUTES[role];

  return (
    <View role={groupRole} style={[styles.track, style]}>
      {selectedIndex >= 0 && <Indicator index={selectedIndex} segmentCount={options.length} />}
      {options.map((option, index) => (
        <ScalingPressable
          key={option.value}
          role={role}
          {...{ [stateAttribute]: index === selectedIndex }}
          onPress={() => handleChange(option.value)}
          style={styles.segment}
        >
          <ThemedText
            variant="bodySmall"
            weight={index === selectedIndex ? 'bold' : 'semiBold'}
            color={index === selectedIndex ? 'onPrimary' : 'onSurfaceVariant'}
            align="center"
            numberOfLines={2}
          >
            {option.label}
          </ThemedText>
        </ScalingPressable>
      ))}
    </View>
  );
}

function Indicator({ index, segmentCount }) {
  const styles = useStyles(createStyles);
  const widthPercent = FULL_WIDTH_PERCENT / segmentCount;
  const positionStyle = useAnimatedStyle(() => ({
    left: withSpring(`${index * widthPercent}%`, motion.spring),
    width: `${widthPercent}%`,
  }));

  return (
    <Animated.View style={[styles.indicator, positionStyle]}>
      <View style={styles.indicatorFill} />
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.full,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flex: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.iconGap,
      paddingHorizontal: spacing.sm,
    },
    indicator: { position: 'absolute', top: 0, bottom: 0, padding: INDICATOR_INSET },
    indicatorFill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary },
  });
