import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '../../components/query';
import { EmptyView, IconTile, ListItem, ListPlaceholder } from '../../components/ui';
import { useSearchPlacesQuery } from '../../services/api';
import { useStyles } from '../../theme';
import { formatPlaceRegion } from './formatPlaceRegion';

export function PlaceSearchResults({ kind, searchTerm, origin, onSelect }) {
  const query = useSearchPlacesQuery({ q: searchTerm, lat: origin?.lat, lng: origin?.lng });
  // The previous results stay during a request, so the list does not flash on each keystroke.
  const hasPreviousResults = query.isFetching && query.data?.items.length > 0;
  const currentData = hasPreviousResults ? query.data : query.currentData;

  return (
    <QueryView query={{ ...query, currentData }} placeholder={<ListPlaceholder />}>
      {page => <PlaceList kind={kind} places={page.items} onSelect={onSelect} />}
    </QueryView>
  );
}

function PlaceList({ kind, places, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (places.length === 0) {
    return (
      <EmptyView
        illustration="search"
        title={t('places.picker.noResults.title')}
        message={t(`places.picker.noResults.messages.${kind}`)}
      />
    );
  }

  return (
    <View style={styles.list}>
      {places.map(place => (
        <ListItem
          key={place.id}
          title={place.name}
          subtitle={formatPlaceRegion(place)}
          leading={<IconTile icon="map-marker-outline" tone="neutral" />}
          hasChevron={false}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ list: { paddingHorizontal: spacing.screenMargin } });
