import { useId } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { ballColors } from '../../theme';

const ARTWORK_RADIUS = 50;

/** A cricket ball for use inside an `Svg`. `color` is a key of `ballColors`. */
export function BallShape({ cx, cy, radius, color = 'red' }) {
  const gradientId = useId();
  const { light, base, dark, seam } = ballColors[color];

  return (
    <G transform={`translate(${cx} ${cy}) scale(${radius / ARTWORK_RADIUS})`}>
      <Defs>
        <RadialGradient id={gradientId} cx="34%" cy="28%" fx="34%" fy="28%" r="80%">
          <Stop offset="0" stopColor={light} />
          <Stop offset="0.55" stopColor={base} />
          <Stop offset="1" stopColor={dark} />
        </RadialGradient>
      </Defs>
      <Circle r={ARTWORK_RADIUS} fill={`url(#${gradientId})`} stroke="none" />
      <Path
        d="M40 -28 Q30 22 -13 47 M47 -14 Q37 28 2 49"
        fill="none"
        stroke={seam}
        strokeWidth={2.6}
        strokeLinecap="butt"
        strokeDasharray="4.5 4.5"
      />
    </G>
  );
}

export function BallGraphic({ size }) {
  const radius = size / 2;

  return (
    <Svg aria-hidden width={size} height={size}>
      <BallShape cx={radius} cy={radius} radius={radius} />
    </Svg>
  );
}
