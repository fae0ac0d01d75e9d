import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles, useTheme } from '../../theme';
import { ActionBar } from './ActionBar';
import { HeroSurface } from './HeroSurface';
import { LightStatusBar } from './LightStatusBar';
import { PinnedHeader } from './PinnedHeader';
import { Screen } from './Screen';

const OVERSCROLL_HEIGHT = 1000;

/**
 * A detail screen. `hero` is drawn on green and scrolls with `children`; `header` (a
 * `NavigationHeader`) and `footer` (buttons) stay in place.
 */
export function HeroLayout({ header, hero, footer, isRefreshing = false, onRefresh, children }) {
  const { colors, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const headerHeight = insets.top + sizes.header;

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      progressViewOffset={headerHeight}
      tintColor={colors.onHero}
      colors={[colors.heroGradientStart]}
    />
  );

  return (
    <Screen>
      <LightStatusBar />
      <PinnedHeader scrollOffset={scrollOffset}>{header}</PinnedHeader>
      <OverscrollFill scrollOffset={scrollOffset} />
      <Animated.ScrollView onScroll={handleScroll} refreshControl={refreshControl}>
        <HeroSurface style={[styles.hero, { paddingTop: headerHeight }]}>{hero}</HeroSurface>
        <View style={[styles.content, !footer && { marginBottom: insets.bottom }]}>{children}</View>
      </Animated.ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </Screen>
  );
}

// Keeps green behind the white header while iOS pulls the content below its top edge.
function OverscrollFill({ scrollOffset }) {
  const styles = useStyles(createStyles);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollOffset.get() }],
  }));

  return <Animated.View style={[styles.overscrollFill, positionStyle]} />;
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    overscrollFill: {
      position: 'absolute',
      top: -OVERSCROLL_HEIGHT,
      right: 0,
      left: 0,
      height: OVERSCROLL_HEIGHT,
      backgroundColor: colors.heroGradientStart,
    },
    hero: { gap: spacing.md, paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.lg },
    content: { gap: spacing.md, padding: spacing.screenMargin },
  });
