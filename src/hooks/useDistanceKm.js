import calculateDistanceKm from '@turf/distance';

import { useSearchCenter } from './useSearchCenter';

/** Returns the haversine distance to a point from the centre that Discover and Home search. */
export function useDistanceKm({ lat, lng }) {
  const { center } = useSearchCenter();
  const distanceKm = calculateDistanceKm([center.lng, center.lat], [lng, lat]);

  // Rounded as in the server's lists, so that 10.46 km reads the same on both screens.
  return Number(distanceKm.toFixed(1));
}
