import { formatDistance, joinDetails } from '../../../utils/formatters';

// A shorter distance to a locality's centre says nothing about how far its people are.
const MIN_DISPLAYED_DISTANCE_KM = 0.5;

/** "Baner · 6.1 km" from the label "Baner, Pune". */
export function formatNearbyPlace(localityLabel, distanceKm) {
  const [localityName] = localityLabel.split(', ');
  const distance = distanceKm >= MIN_DISPLAYED_DISTANCE_KM && formatDistance(distanceKm);

  return joinDetails(localityName, distance);
}
