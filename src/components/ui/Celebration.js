import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { BallGraphic } from './BallGraphic';

// Lets the stack transition finish first.
const START_DELAY_MS = 350;
const DURATION_MS = 1800;
const PARTICLE_COUNT = 42;
const BALL_SIZE = 20;
const BURST_RADIUS = 230;
const FALL_DISTANCE = 320;
const FADE_IN_END = 0.01;
const FADE_OUT_START = 0.7;
const MAX_ROTATION_DEGREES = 900;
// Successive multiples of the golden angle spread particles evenly without random numbers.
const GOLDEN_ANGLE_RADIANS = 2.39996;
const PARTICLE_KINDS = ['highlight', 'gold', 'stumps', 'highlight', 'gold', 'bronze', 'ball'];

const easeOut = Easing.out(Easing.exp);

/** A burst of confetti over its parent. It plays once on mount, unless motion is reduced. */
export function Celebration() {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const burst = withTiming(1, { duration: DURATION_MS, easing: Easing.linear });
    progress.set(withDelay(START_DELAY_MS, burst));
  }, [progress]);

  if (isMotionReduced) {
    return null;
  }

  return (
    <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <BurstParticle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function BurstParticle({ index, progress }) {
  const { colors } = useTheme();
  const kind = PARTICLE_KINDS[index % PARTICLE_KINDS.length];
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const maxDistance = BURST_RADIUS * Math.sqrt((index + 1) / PARTICLE_COUNT);

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = maxDistance * easeOut(time);
    return {
      opacity: interpolate(time, [0, FADE_IN_END, FADE_OUT_START, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL_DISTANCE * time * time },
        { rotate: `${Math.cos(angle) * MAX_ROTATION_DEGREES * time}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, motionStyle]}>
      {kind === 'ball' ? (
        <BallGraphic size={BALL_SIZE} />
      ) : (
        <View style={[styles.confetti, { backgroundColor: colors[kind] }]} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { zIndex: 2, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', top: '22%', left: '50%' },
  confetti: { width: 8, height: 14, borderRadius: 2 },
});
