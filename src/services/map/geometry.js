const EARTH_CIRCUMFERENCE_KM = 40075;
const DEGREES_PER_TURN = 360;
const KM_PER_LATITUDE_DEGREE = EARTH_CIRCUMFERENCE_KM / DEGREES_PER_TURN;
const TILE_SIZE_PX = 512;
const CIRCLE_TO_VIEWPORT_RATIO = 0.88;

function getKmPerLongitudeDegree(lat) {
  return KM_PER_LATITUDE_DEGREE * Math.cos((2 * Math.PI * lat) / DEGREES_PER_TURN);
}

/** Equirectangular approximation, for drawing only: the server computes distances. */
export function offsetPosition(origin, { eastKm, northKm }) {
  return {
    lat: origin.lat + northKm / KM_PER_LATITUDE_DEGREE,
    lng: origin.lng + eastKm / getKmPerLongitudeDegree(origin.lat),
  };
}

export function getKmPerPixel({ center, zoom }) {
  return (getKmPerLongitudeDegree(center.lat) * DEGREES_PER_TURN) / (TILE_SIZE_PX * 2 ** zoom);
}

/** The padding takes at most half of the height, so that a circle still fits a short map. */
export function subtractBottomPadding({ width, height }, bottomPadding) {
  return { width, height: Math.max(height - bottomPadding, height / 2) };
}

/** Returns the zoom level at which the circle fits the viewport's shorter side. */
export function getZoomToFit({ center, radiusKm }, { width, height }) {
  const diameterPx = Math.min(width, height) * CIRCLE_TO_VIEWPORT_RATIO;
  return Math.log2((getKmPerPixel({ center, zoom: 0 }) * diameterPx) / (2 * radiusKm));
}
