import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { BallShape } from '../../../components/ui';
import { useStyles, useTheme } from '../../../theme';

const GROUND_OPACITY = 0.08;
const MIN_HEIGHT = 64;
const MAX_HEIGHT = 210;
// The scene's share of the hero's free height, against the headline's share of 1.
const FLEX_GROW = 5;

/** The ground and the trajectory extend left of the view box, to fill a short, wide frame. */
export function BouncingBallScene() {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 180"
        preserveAspectRatio="xMaxYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M-900 176 H-160 Q195 94 550 176 V190 H-900 Z"
          fill={colors.onHero}
          fillOpacity={GROUND_OPACITY}
          stroke={colors.onHero}
          strokeOpacity={0.2}
          strokeWidth={2}
        />
        <Ellipse cx={150} cy={157} rx={18} ry={4} fill={colors.highlight} opacity={0.5} />
        <G fill="none" strokeLinecap="round">
          <Path
            d="M-700 60 Q-160 -24 0 14 Q100 40 150 153 Q180 104 228 86"
            stroke={colors.highlight}
            strokeWidth={2.6}
            strokeDasharray="2 9"
          />
          <Path
            d="M294 48 V153 M320 48 V153 M346 48 V153"
            stroke={colors.stumps}
            strokeWidth={9.5}
          />
          <Path d="M294 38 H316 M324 38 H346" stroke={colors.stumps} strokeWidth={6} />
        </G>
        <BallShape cx={254} cy={78} radius={21} />
      </Svg>
      <View style={styles.groundExtension} />
    </View>
  );
}

const createStyles = ({ colors, borderRadii }) =>
  StyleSheet.create({
    frame: { flexGrow: FLEX_GROW, minHeight: MIN_HEIGHT, maxHeight: MAX_HEIGHT },
    // Continues the ground behind the rounded corners of the form's panel.
    groundExtension: {
      position: 'absolute',
      right: 0,
      bottom: -borderRadii.sheet,
      left: 0,
      height: borderRadii.sheet,
      backgroundColor: colors.onHero,
      opacity: GROUND_OPACITY,
    },
  });
