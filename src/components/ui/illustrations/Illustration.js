import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import {
  BellScene,
  BowledScene,
  RainScene,
  SearchScene,
  ShieldScene,
  StumpsScene,
  TrophyScene,
} from './scenes';

const WIDTH = 240;
const HEIGHT = 132;

const SCENES = {
  stumps: StumpsScene,
  search: SearchScene,
  trophy: TrophyScene,
  bell: BellScene,
  shield: ShieldScene,
  offline: RainScene,
  notFound: BowledScene,
};

export function Illustration({ name, scale }) {
  const { colors } = useTheme();
  const Scene = SCENES[name];

  return (
    <Svg
      aria-hidden
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Path d="M68.2 128 A72 72 0 1 1 171.8 128 Z" fill={colors.primaryContainer} />
      <G
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Scene />
        <Path d="M22 128 H218" strokeWidth={3} />
      </G>
    </Svg>
  );
}
