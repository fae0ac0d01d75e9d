import { formatDistance, formatLocalityName, joinDetails } from '../../../utils/formatters';

// `distanceKm` is measured to the locality's centre, so a smaller value is below its precision.
const MIN_DISPLAYED_DISTANCE_KM = 0.5;

/** "Baner · 6.1 km" from the label "Baner, Pune". */
export function formatNearbyPlace(localityLabel, distanceKm) {
  const distance = distanceKm >= MIN_DISPLAYED_DISTANCE_KM && formatDistance(distanceKm);

  return joinDetails(formatLocalityName(localityLabel), distance);
}
