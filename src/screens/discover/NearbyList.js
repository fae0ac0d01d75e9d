import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { LocationBanner } from '../../components/places';
import { PagedList } from '../../components/query';
import { useIsShortWindow } from '../../components/ui';
import { useStyles } from '../../theme';
import { ResultCard } from './cards/ResultCard';
import { NearbyFilters } from './NearbyFilters';
import { NoResultsView } from './NoResultsView';
import { useNearbyListQuery } from './queries';

/** In a short window the location banner scrolls with the list, to leave room for the cards. */
export function NearbyList({ search }) {
  const { segment, radiusKm, term, filters, localityMarker } = search;
  const styles = useStyles(createStyles);
  const isShortWindow = useIsShortWindow();
  const listRef = useRef(null);
  const query = useNearbyListQuery(search, localityMarker?.cell);
  const renderItem = useCallback(
    ({ item }) => <ResultCard segment={segment} item={item} />,
    [segment],
  );

  useScrollToTop(listRef);

  return (
    <>
      {!isShortWindow && <LocationBanner style={styles.pinnedBanner} />}
      <NearbyFilters search={search} />
      <PagedList
        // Each search starts at the top of its own list.
        key={JSON.stringify([segment, radiusKm, term, filters, localityMarker])}
        ref={listRef}
        query={query}
        variant="card"
        renderItem={renderItem}
        ListHeaderComponent={isShortWindow ? <LocationBanner style={styles.listBanner} /> : null}
        emptyView={<NoResultsView search={search} />}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    pinnedBanner: { marginTop: spacing.md, marginHorizontal: spacing.screenMargin },
    listBanner: { marginBottom: spacing.md, marginHorizontal: spacing.screenMargin },
  });
