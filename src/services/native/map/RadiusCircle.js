import { FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';

import { useStyles } from '../../../theme';
import { offsetPosition } from '../../map/geometry';
import { toCoordinate } from './coordinates';

const VERTEX_COUNT = 96;

export function RadiusCircle({ center, radiusKm }) {
  const layerStyles = useStyles(createLayerStyles);

  return (
    <ShapeSource id="radius" shape={createCirclePolygon(center, radiusKm)}>
      <FillLayer id="radius-fill" style={layerStyles.fill} />
      <LineLayer id="radius-outline" style={layerStyles.outline} />
    </ShapeSource>
  );
}

function createCirclePolygon(center, radiusKm) {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const offset = { eastKm: radiusKm * Math.cos(angle), northKm: radiusKm * Math.sin(angle) };
    return toCoordinate(offsetPosition(center, offset));
  });
  return { type: 'Polygon', coordinates: [[...vertices, vertices[0]]] };
}

const createLayerStyles = ({ colors }) => ({
  fill: { fillColor: colors.primary, fillOpacity: 0.07 },
  outline: { lineColor: colors.primary, lineWidth: 1.5, lineDasharray: [3, 3] },
});
