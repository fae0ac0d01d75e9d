import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { HeroThemeProvider, useStyles, useTheme } from '../../theme';
import { ScalingPressable } from './ScalingPressable';

const STRIPE_WIDTH = 38;
const STRIPE_PERIOD = 2 * STRIPE_WIDTH;
const STRIPE_OPACITY = 0.035;
// The tangent of 10 degrees.
const STRIPE_SLOPE = 0.176;

/**
 * The striped green surface. Its children get the hero theme: `onSurface` is white, `primary` is
 * the lime highlight, and containers are translucent.
 */
export function HeroSurface({ style, children, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? ScalingPressable : View;

  return (
    <Container style={[styles.surface, style]} {...containerProps}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Gradient />
        <Stripes />
      </View>
      <HeroThemeProvider>{children}</HeroThemeProvider>
    </Container>
  );
}

export function HeroCard({ style, ...surfaceProps }) {
  const styles = useStyles(createStyles);

  return <HeroSurface style={[styles.card, style]} {...surfaceProps} />;
}

function Gradient() {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradientId} x1="20%" y1="0%" x2="80%" y2="100%">
          <Stop offset="0" stopColor={colors.heroGradientStart} />
          <Stop offset="1" stopColor={colors.heroGradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

// Sized for the whole window and clipped by the surface, so no layout measurement is needed.
function Stripes() {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const horizontalShift = height * STRIPE_SLOPE;
  const stripeCount = Math.ceil((width + horizontalShift) / STRIPE_PERIOD);
  const offsets = Array.from({ length: stripeCount }, (_, index) => (index + 1) * STRIPE_PERIOD);

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {offsets.map(offset => (
        <Line
          key={offset}
          x1={offset}
          y1={-STRIPE_WIDTH}
          x2={offset - horizontalShift}
          y2={height + STRIPE_WIDTH}
          stroke={colors.onHero}
          strokeOpacity={STRIPE_OPACITY}
          strokeWidth={STRIPE_WIDTH}
        />
      ))}
    </Svg>
  );
}

const createStyles = ({ colors, borderRadii, spacing }) =>
  StyleSheet.create({
    surface: { overflow: 'hidden', backgroundColor: colors.heroGradientEnd },
    backdrop: { pointerEvents: 'none' },
    card: { padding: spacing.cardPadding, borderRadius: borderRadii.heroCard },
  });
