import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { animations, useStyles } from '../../theme';
import { ScalingPressable } from './ScalingPressable';
import { ThemedText } from './ThemedText';
import { useSelectionHandler } from './useSelectionHandler';

const INDICATOR_INSET = 3;
const FULL_WIDTH_PERCENT = 100;
const MIN_SEGMENT_WEIGHT = 8;
const MAX_SEGMENT_WEIGHT = 12;

const ROLE_ATTRIBUTES = {
  tab: { groupRole: 'tablist', stateAttribute: 'aria-selected' },
  radio: { groupRole: 'radiogroup', stateAttribute: 'aria-checked' },
};

// A third of a narrow screen is too small for a long label in large text, so it gets a larger share.
function computeSegmentWeights(options) {
  return options.map(({ label }) =>
    options.length > 2 ? clamp(label.length, MIN_SEGMENT_WEIGHT, MAX_SEGMENT_WEIGHT) : 1,
  );
}

function sumWeights(weights) {
  return weights.reduce((total, weight) => total + weight, 0);
}

/**
 * @param {object} props
 * @param {{ value: unknown, label: string }[]} props.options
 * @param {'tab' | 'radio'} [props.role] `radio` when the control is a form field.
 */
export function SegmentedTabs({ options, value, onChange, role = 'tab', style }) {
  const styles = useStyles(createStyles);
  const handleChange = useSelectionHandler(onChange);
  const selectedIndex = options.findIndex(option => option.value === value);
  const weights = computeSegmentWeights(options);
  const { groupRole, stateAttribute } = ROLE_ATTRIBUTES[role];

  return (
    <View role={groupRole} style={[styles.track, style]}>
      {selectedIndex >= 0 && <Indicator index={selectedIndex} weights={weights} />}
      {options.map((option, index) => (
        <ScalingPressable
          key={option.value}
          role={role}
          {...{ [stateAttribute]: index === selectedIndex }}
          onPress={() => handleChange(option.value)}
          style={[styles.segment, { flex: weights[index] }]}
        >
          <ThemedText
            variant="bodySmall"
            weight={index === selectedIndex ? 'bold' : 'semiBold'}
            color={index === selectedIndex ? 'onPrimary' : 'onSurfaceVariant'}
            align="center"
            numberOfLines={2}
            style={styles.label}
          >
            {option.label}
          </ThemedText>
        </ScalingPressable>
      ))}
    </View>
  );
}

function Indicator({ index, weights }) {
  const styles = useStyles(createStyles);
  const percentPerWeight = FULL_WIDTH_PERCENT / sumWeights(weights);
  const leftPercent = sumWeights(weights.slice(0, index)) * percentPerWeight;
  const widthPercent = weights[index] * percentPerWeight;
  const positionStyle = useAnimatedStyle(() => ({
    left: withSpring(`${leftPercent}%`, animations.spring),
    width: `${widthPercent}%`,
  }));

  return (
    <Animated.View style={[styles.indicator, positionStyle]}>
      <View style={styles.indicatorFill} />
    </Animated.View>
  );
}

const createStyles = ({ colors, borderRadii, sizes, spacing }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: borderRadii.full,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.iconGap,
    },
    label: { paddingHorizontal: spacing.sm },
    indicator: { position: 'absolute', top: 0, bottom: 0, padding: INDICATOR_INSET },
    indicatorFill: { flex: 1, borderRadius: borderRadii.full, backgroundColor: colors.primary },
  });
