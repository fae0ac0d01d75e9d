import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

/** Pulses its `PlaceholderBlock` children and announces them as one loading element. */
export function Placeholder({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** `radius` is a key of `theme.borderRadii`. */
export function PlaceholderBlock({ width, height, radius = 'field' }) {
  const { colors, borderRadii } = useTheme();
  const blockStyle = {
    width,
    height,
    borderRadius: borderRadii[radius],
    backgroundColor: colors.surfaceVariant,
  };

  return <View style={blockStyle} />;
}
