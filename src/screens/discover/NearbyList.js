import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { PagedList } from '../../components/query';
import { ResultCard } from './cards/ResultCard';
import { NearbyFilters } from './NearbyFilters';
import { NoResultsView } from './NoResultsView';
import { useNearbyListQuery } from './queries';

export function NearbyList({ search, banner }) {
  const { segment, radiusKm, term, filters, localityMarker } = search;
  const listRef = useRef(null);
  const query = useNearbyListQuery(search, localityMarker?.cell);
  const renderItem = useCallback(
    ({ item }) => <ResultCard segment={segment} item={item} />,
    [segment],
  );

  useScrollToTop(listRef);

  return (
    <>
      <NearbyFilters search={search} />
      <PagedList
        // Each search starts at the top of its own list.
        key={JSON.stringify([segment, radiusKm, term, filters, localityMarker])}
        ref={listRef}
        query={query}
        variant="card"
        renderItem={renderItem}
        ListHeaderComponent={banner}
        emptyView={<NoResultsView search={search} />}
      />
    </>
  );
}
