import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNearestLocalities } from '../../hooks/useNearestLocalities';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../theme';
import { Card, Icon, ThemedText } from '../ui';
import { createPinMarker } from './pinMarker';

const THUMBNAIL_WIDTH = 84;
const THUMBNAIL_MIN_HEIGHT = 68;
const THUMBNAIL_RADIUS_KM = 0.3;

export function VenueCard({ venue, ...cardProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const { nearestLocality } = useNearestLocalities(venue);

  return (
    <Card isPadded={false} aria-valuetext={venue.name} style={styles.card} {...cardProps}>
      <View style={styles.thumbnail}>
        <MapView
          center={venue}
          radiusKm={THUMBNAIL_RADIUS_KM}
          markers={[createPinMarker(venue, 'lg')]}
          isInteractive={false}
          fallback={<Icon name="map-marker" size="lg" color="primary" />}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.text}>
        <ThemedText variant="rowTitle" numberOfLines={2}>
          {venue.name}
        </ThemedText>
        {nearestLocality && (
          <ThemedText variant="subtitle" color="onSurfaceMuted" numberOfLines={1}>
            {nearestLocality.label}
          </ThemedText>
        )}
      </View>
      <ThemedText variant="bodySmall" weight="bold" color="primary">
        {t('common.change')}
      </ThemedText>
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
    thumbnail: {
      width: THUMBNAIL_WIDTH,
      minHeight: THUMBNAIL_MIN_HEIGHT,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primaryContainer,
    },
    text: { flex: 1, paddingVertical: spacing.sm },
  });
