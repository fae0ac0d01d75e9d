import { Pressable, StyleSheet, View } from 'react-native';

export function MarkerContent({ marker: { element, accessibilityLabel, onPress } }) {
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

const styles = StyleSheet.create({
  touchTarget: { minWidth: 48, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
