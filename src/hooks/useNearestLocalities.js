import { skipToken } from '@reduxjs/toolkit/query';

import { useListNearestLocalitiesQuery } from '../services/api';

// The gazetteer does not change while the app runs.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

/** Looks up the localities around `position`, unless it is null. */
export function useNearestLocalities(position) {
  const query = useListNearestLocalitiesQuery(
    position ? { lat: position.lat, lng: position.lng } : skipToken,
    QUERY_OPTIONS,
  );
  const items = query.currentData?.items;

  return { query, nearestLocality: items?.[0]?.place, isOutsideIndia: items?.length === 0 };
}
