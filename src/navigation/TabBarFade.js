import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTabBarInset } from '../components/ui';
import { useTheme } from '../theme';

/** Fades scrolled content into the background, so that none shows below the floating tab bar. */
export function TabBarFade() {
  const { colors } = useTheme();
  const height = useTabBarInset();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
