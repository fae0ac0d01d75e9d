import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';

export function ViewerDot() {
  const { viewerPosition, onViewerPosition } = useTheme().colors;

  return (
    <Svg width={36} height={36} viewBox="-18 -18 36 36">
      <Circle r={18} fill={viewerPosition} fillOpacity={0.2} />
      <Circle r={8} fill={viewerPosition} stroke={onViewerPosition} strokeWidth={3} />
    </Svg>
  );
}
