import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { PagedList } from '../../components/query';
import { Chip } from '../../components/ui';
import { ResultCard } from './cards/ResultCard';
import { NearbyFilters } from './NearbyFilters';
import { NoResultsView } from './NoResultsView';
import { useNearbyListQuery } from './queries';

/** `localityMarker` narrows the list to the players of one map marker. */
export function NearbyList({ search, localityMarker, onClearLocality }) {
  const { segment } = search;
  const listRef = useRef(null);
  const query = useNearbyListQuery(search, localityMarker?.cell);
  const renderItem = useCallback(
    ({ item }) => <ResultCard segment={segment} item={item} />,
    [segment],
  );

  useScrollToTop(listRef);

  return (
    <>
      <NearbyFilters search={search}>
        {localityMarker && (
          <Chip
            isSelected
            icon="close"
            label={localityMarker.placeName}
            onPress={onClearLocality}
          />
        )}
      </NearbyFilters>
      <PagedList
        // Each search starts at the top of its own list.
        key={JSON.stringify([segment, search.radiusKm, search.term, search.filters])}
        ref={listRef}
        query={query}
        variant="card"
        renderItem={renderItem}
        emptyView={<NoResultsView search={search} />}
      />
    </>
  );
}
