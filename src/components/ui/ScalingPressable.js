import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { animations } from '../../theme';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A `Pressable` with the button role that shrinks while it is held. */
export function ScalingPressable({ style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <ReanimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(animations.pressedScale, animations.spring))}
      onPressOut={() => scale.set(withSpring(1, animations.spring))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
