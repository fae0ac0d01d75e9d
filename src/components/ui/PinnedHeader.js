import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HeroThemeProvider, useStyles } from '../../theme';

const FADE_DISTANCE = 16;
// The scroll offset at which the header covers the name in a `HeroIdentity`.
const COLLAPSE_OFFSET = 40;

const IsHeroCollapsedContext = createContext(false);

/** Tells the `header` of a `HeroLayout` when to show the name that has scrolled out of view. */
export function useIsHeroCollapsed() {
  return useContext(IsHeroCollapsedContext);
}

/** The header of a `HeroLayout`, which turns opaque as `scrollOffset` (a shared value) grows. */
export function PinnedHeader({ scrollOffset, children }) {
  const styles = useStyles(createStyles);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(scrollOffset.get() / FADE_DISTANCE, 0), 1),
  }));

  useAnimatedReaction(
    () => scrollOffset.get() > COLLAPSE_OFFSET,
    (current, previous) => {
      if (current !== Boolean(previous)) {
        scheduleOnRN(setIsCollapsed, current);
      }
    },
  );

  return (
    <View style={styles.header}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fadeStyle]} />
      <IsHeroCollapsedContext value={isCollapsed}>
        <HeroThemeProvider>{children}</HeroThemeProvider>
      </IsHeroCollapsedContext>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
    fill: { backgroundColor: colors.heroGradientStart },
  });
