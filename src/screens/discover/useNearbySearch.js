import { useState } from 'react';

import { usePreferences } from '../../hooks/usePreferences';
import { useSearchCenter } from '../../hooks/useSearchCenter';
import { useSearchTerm } from '../../hooks/useSearchTerm';
import { DiscoverSegment } from '../../navigation/routes';

/**
 * Holds what the list and the map search for. Each segment keeps its own filters, under the names
 * of its endpoint's parameters; a filter that is off is undefined. `localityMarker` narrows the
 * list of players to those of one map marker.
 */
export function useNearbySearch(segment) {
  const { center, devicePosition } = useSearchCenter();
  const { discoverRadiusKm: radiusKm, updatePreferences } = usePreferences();
  const [filtersBySegment, setFiltersBySegment] = useState({});
  const [playerMarker, setPlayerMarker] = useState(null);
  const [text, setText] = useState('');
  const term = useSearchTerm(text);
  const filters = filtersBySegment[segment] ?? {};
  const localityMarker = segment === DiscoverSegment.PLAYERS ? playerMarker : null;

  function replaceFilters(nextFilters) {
    setFiltersBySegment({ ...filtersBySegment, [segment]: nextFilters });
  }

  function clearFilters() {
    replaceFilters({});
    setPlayerMarker(null);
  }

  return {
    segment,
    center,
    devicePosition,
    radiusKm,
    text,
    term,
    filters,
    localityMarker,
    hasFilters: [localityMarker, ...Object.values(filters)].some(Boolean),
    queryArgs: { ...center, radiusKm, q: term, ...filters },
    setText,
    setRadiusKm: discoverRadiusKm => updatePreferences({ discoverRadiusKm }),
    setFilter: (name, value) => replaceFilters({ ...filters, [name]: value || undefined }),
    setLocalityMarker: setPlayerMarker,
    clearFilters,
  };
}
