import { MarkerView } from '@rnmapbox/maps';

import { MarkerContent } from '../../map/MarkerContent';
import { toCoordinate } from './coordinates';

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function Marker({ marker }) {
  return (
    <MarkerView
      allowOverlap
      coordinate={toCoordinate(marker.position)}
      anchor={ANCHOR_POINTS[marker.anchor ?? 'center']}
      pointerEvents={marker.onPress ? 'auto' : 'none'}
    >
      <MarkerContent marker={marker} />
    </MarkerView>
  );
}
