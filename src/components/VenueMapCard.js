import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFeedback } from '../hooks/useFeedback';
import { useNearestLocalities } from '../hooks/useNearestLocalities';
import { useServices } from '../hooks/useServices';
import { useStyles } from '../theme';
import { createPinMarker } from './places';
import { Button, Card, ListItem } from './ui';

const MAP_HEIGHT = 128;
const MAP_RADIUS_KM = 0.5;

// Opens the maps app on both platforms, or the browser when it is not installed.
function buildDirectionsUrl({ lat, lng }) {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** `venue` is `{ name, lat, lng }`. The name and directions remain when the map cannot load. */
export function VenueMapCard({ venue }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { links, MapView } = useServices();
  const { showError } = useFeedback();
  const { nearestLocality } = useNearestLocalities(venue);

  function openDirections() {
    links.openUrl(buildDirectionsUrl(venue)).catch(() => showError(t('venueMap.directionsFailed')));
  }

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
        subtitle={nearestLocality?.label}
        action={
          <Button
            label={t('venueMap.directions')}
            icon="directions"
            variant="tonal"
            size="small"
            onPress={openDirections}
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
