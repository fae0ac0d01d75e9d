const EARTH_RADIUS_KM = 6371;

const convertToRadians = degrees => (degrees * Math.PI) / 180;
const calculateHaversine = degrees => Math.sin(convertToRadians(degrees) / 2) ** 2;

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export function calculateDistanceKm(origin, destination) {
  const longitudeScale =
    Math.cos(convertToRadians(origin.lat)) * Math.cos(convertToRadians(destination.lat));
  const haversine =
    calculateHaversine(destination.lat - origin.lat) +
    longitudeScale * calculateHaversine(destination.lng - origin.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
