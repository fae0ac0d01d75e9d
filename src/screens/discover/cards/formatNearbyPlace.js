import { formatDistance, joinDetails } from '../../../utils/formatters';

// A shorter distance to a locality's centre says nothing about how far its people are.
const MIN_DISPLAYED_DISTANCE_KM = 0.5;
const NO_BREAK_SPACE = '\u00a0';

/** "Baner · 6.1 km · 18 players" from the label "Baner, Pune". No number wraps from its unit. */
export function formatNearbyPlace(localityLabel, distanceKm, playerCountLabel) {
  const [localityName] = localityLabel.split(', ');
  const distance = distanceKm >= MIN_DISPLAYED_DISTANCE_KM ? formatDistance(distanceKm) : null;
  const quantities = [distance, playerCountLabel].map(text => text?.replaceAll(' ', NO_BREAK_SPACE));

  return joinDetails(localityName, ...quantities);
}
