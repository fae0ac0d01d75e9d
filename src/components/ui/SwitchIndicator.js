import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { animations, useStyles } from '../../theme';
import { Icon } from './Icon';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

/** Draws an on or off state. The enclosing control carries the role and `aria-checked`. */
export function SwitchIndicator({ isOn }) {
  const styles = useStyles(createStyles);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, animations.spring) }],
  }));

  return (
    <View aria-hidden style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, positionStyle]}>
        {isOn && <Icon name="check" size="sm" color="primary" />}
      </Animated.View>
    </View>
  );
}

const createStyles = ({ colors, borderRadii }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
      padding: THUMB_INSET,
      borderRadius: borderRadii.full,
      backgroundColor: colors.onSurfaceMuted,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: borderRadii.full,
      backgroundColor: colors.surface,
    },
  });
