import { formatDistance } from '../../../utils/formatters';

const MIN_DISPLAYED_DISTANCE_KM = 0.5;

/** "6.1 km", or null when `distanceKm` is below the precision of a locality's centre. */
export function formatLocalityDistance(distanceKm) {
  return distanceKm >= MIN_DISPLAYED_DISTANCE_KM ? formatDistance(distanceKm) : null;
}
