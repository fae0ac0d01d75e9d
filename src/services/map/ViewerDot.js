import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

export function ViewerDot() {
  const { colors } = useTheme();

  return (
    <Svg width={36} height={36} viewBox="-18 -18 36 36">
      <Circle r={18} fill={colors.primary} fillOpacity={0.2} />
      <Circle r={8} fill={colors.primary} stroke={colors.surface} strokeWidth={3} />
    </Svg>
  );
}
