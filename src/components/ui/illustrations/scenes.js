import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import { BallShape } from '../BallGraphic';

// Every scene is drawn on a 240 x 132 canvas with the ground at y = 128, and inherits its stroke
// and fill from Illustration.

function Trajectory({ path }) {
  const { colors } = useTheme();

  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.onSurfaceMuted}
      strokeWidth={1.8}
      strokeDasharray="2 6"
    />
  );
}

export function StumpsScene() {
  return (
    <>
      <Trajectory path="M6 54 Q40 78 54 124 Q64 100 78 90" />
      <Path d="M122 53 V125 M140 53 V125 M158 53 V125" strokeWidth={6.5} />
      <Path d="M122 45 H137 M143 45 H158" />
      <BallShape cx={92} cy={84} radius={12} />
    </>
  );
}

export function SearchScene() {
  return (
    <>
      <Trajectory path="M8 70 Q34 88 46 124 Q58 96 76 84" />
      <Path d="M138 90 L166 120" strokeWidth={9} />
      <Circle cx={114} cy={65} r={32} />
      <BallShape cx={114} cy={65} radius={15} />
    </>
  );
}

export function TrophyScene() {
  return (
    <>
      <Trajectory path="M228 70 Q206 88 198 124 Q192 110 184 108" />
      <Path d="M94 48 H78 Q76 76 100 78 M146 48 H162 Q164 76 140 78" fill="none" />
      <Path d="M120 94 V114 M93 38 H147 V66 A27 28 0 0 1 93 66 Z M102 114 H138 V126 H102 Z" />
      <BallShape cx={120} cy={63} radius={12} />
    </>
  );
}

export function BellScene() {
  return (
    <>
      <Trajectory path="M76 44 Q64 60 66 80 M164 44 Q176 60 174 80" />
      <BallShape cx={120} cy={108} radius={12} />
      <Path d="M120 28 V36 M84 100 Q95 88 95 64 A25 27 0 0 1 145 64 Q145 88 156 100 Z" />
    </>
  );
}

export function ShieldScene() {
  return (
    <>
      <Trajectory path="M8 40 Q52 46 80 72 Q62 82 54 100" />
      <Path d="M120 30 L155 43 V72 Q155 104 120 118 Q85 104 85 72 V43 Z" />
      <Path d="M105 73 L116 84 L136 62" fill="none" strokeWidth={6.5} />
      <BallShape cx={48} cy={115} radius={12} />
    </>
  );
}

export function RainScene() {
  return (
    <>
      <Trajectory path="M98 96 L90 120 M118 96 L110 120 M138 96 L130 120" />
      <Path d="M94 84 A17 17 0 0 1 93 50 A27 27 0 0 1 144 46 A19 19 0 0 1 147 84 Z" />
      <BallShape cx={160} cy={115} radius={12} />
    </>
  );
}

export function BowledScene() {
  return (
    <>
      <Trajectory path="M6 66 Q36 86 50 124 Q100 70 176 88" />
      <Path d="M98 54 L102 125 M132 55 L120 125 M166 60 L138 125" strokeWidth={6.5} />
      <Path d="M104 36 L117 28 M140 32 L153 40" />
      <BallShape cx={192} cy={94} radius={12} />
    </>
  );
}
