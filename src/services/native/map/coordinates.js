/** GeoJSON orders a coordinate as longitude, latitude. */
export function toCoordinate({ lat, lng }) {
  return [lng, lat];
}

export function toPosition([lng, lat]) {
  return { lat, lng };
}
