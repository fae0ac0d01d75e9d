import { Pressable, StyleSheet, View } from 'react-native';

import { animations, useStyles } from '../../theme';

export function MarkerContent({ marker: { element, accessibilityLabel, onPress } }) {
  const styles = useStyles(createStyles);

  if (!onPress) {
    return (
      <View accessible={Boolean(accessibilityLabel)} accessibilityLabel={accessibilityLabel}>
        {element}
      </View>
    );
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      {element}
    </Pressable>
  );
}

const createStyles = ({ sizes }) =>
  StyleSheet.create({
    touchTarget: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    pressed: { transform: [{ scale: animations.pressedScale }] },
  });
