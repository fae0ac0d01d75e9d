import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNearestLocalities } from '../hooks/useNearestLocalities';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../theme';
import { formatDistance, joinDetails } from '../utils/formatters';
import { createPinMarker } from './places';
import { Button, Card, ListItem } from './ui';

const MAP_HEIGHT = 128;
const MAP_RADIUS_KM = 0.5;

// Opens the maps app on both platforms, or the browser when it is not installed.
function buildDirectionsUrl({ lat, lng }) {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** `venue` is `{ name, lat, lng }`. The name and directions remain when the map cannot load. */
export function VenueMapCard({ venue, distanceKm }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const openUrl = useOpenUrl(t('venueMap.directionsFailed'));
  const { nearestLocality } = useNearestLocalities(venue);

  return (
    <Card isPadded={false}>
      <MapView
        center={venue}
        radiusKm={MAP_RADIUS_KM}
        markers={[createPinMarker(venue, 'xl')]}
        isInteractive={false}
        accessibilityLabel={t('venueMap.label', { venue: venue.name })}
        style={styles.map}
      />
      <ListItem
        title={venue.name}
        subtitle={joinDetails(nearestLocality?.label, formatDistance(distanceKm))}
        action={
          <Button
            label={t('venueMap.directions')}
            icon="directions"
            variant="tonal"
            size="small"
            onPress={() => openUrl(buildDirectionsUrl(venue))}
          />
        }
        style={styles.row}
      />
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    map: { height: MAP_HEIGHT },
    row: { paddingVertical: spacing.xxs, paddingHorizontal: spacing.cardPadding },
  });
