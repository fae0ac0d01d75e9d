import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { LocationBanner } from '../../../components/places';
import {
  IconButton,
  useIsShortWindow,
  useSelectionHandler,
  useTabBarInset,
} from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { useStyles } from '../../../theme';
import { joinDetails } from '../../../utils/formatters';
import { NearbyFilters } from '../NearbyFilters';
import { useNearbyMapQuery } from '../queries';
import { ClusterIcon } from './ClusterIcon';
import { MapPanel } from './MapPanel';
import { MapUnavailableView } from './MapUnavailableView';
import { useMarkerClusters } from './useMarkerClusters';

// A fixed value keeps the camera still when a selection changes the panel's height.
const MIN_PANEL_HEIGHT = 72;

/** In a short window the filters sit above the map, where they cover no marker. */
export function NearbyMap({ search, onShowList, onShowLocality }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const tabBarInset = useTabBarInset();
  const isShortWindow = useIsShortWindow();
  const mapRef = useRef(null);
  const [zoom, setZoom] = useState(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [selectedCell, setSelectedCell] = useState(null);
  const query = useNearbyMapQuery(search);
  const markers = query.currentData?.markers;
  const clusters = useMarkerClusters(markers, zoom);
  const selectedMarker = markers?.find(({ cell }) => cell === selectedCell);
  const isFilledByPanel = isShortWindow && Boolean(selectedMarker);
  const filters = <NearbyFilters search={search} />;

  function updateSelectedCell(cell) {
    Keyboard.dismiss();
    setSelectedCell(cell);
  }

  const handleClusterPress = useSelectionHandler(({ marker, position, expansionZoom }) => {
    if (marker) {
      updateSelectedCell(marker.cell);
    } else {
      // The camera can already be a fraction of a level short of expansionZoom.
      mapRef.current.moveCamera({ center: position, zoom: expansionZoom + 1 });
    }
  });

  function createMapMarker(cluster) {
    const { id, position, itemCount, marker } = cluster;
    const countLabel = t(`discover.counts.${search.segment}`, { count: itemCount });

    return {
      id,
      position,
      element: (
        <ClusterIcon cluster={cluster} segment={search.segment} isSelected={id === selectedCell} />
      ),
      accessibilityLabel:
        marker?.club?.name ??
        joinDetails(marker?.placeName ?? t('discover.map.zoomIn'), countLabel),
      onPress: () => handleClusterPress(cluster),
    };
  }

  return (
    <View style={[styles.fill, !isShortWindow && styles.spaced]}>
      {isShortWindow && filters}
      {!isFilledByPanel && <LocationBanner style={styles.banner} />}
      <MapView
        ref={mapRef}
        center={search.center}
        radiusKm={search.radiusKm}
        isRadiusVisible
        viewerPosition={search.devicePosition}
        markers={clusters.map(createMapMarker)}
        onZoomChange={setZoom}
        onPress={() => updateSelectedCell(null)}
        fallback={<MapUnavailableView onShowList={onShowList} />}
        accessibilityLabel={t('discover.map.label')}
        cameraBottomPadding={tabBarInset + MIN_PANEL_HEIGHT}
        bottomInset={tabBarInset + panelHeight}
        style={styles.fill}
      >
        {!isShortWindow && filters}
        <View style={[styles.overlay, { bottom: tabBarInset }]}>
          {!isFilledByPanel && (
            <IconButton
              icon="crosshairs-gps"
              label={t('discover.map.recenter')}
              variant="floating"
              onPress={() => mapRef.current?.resetCamera()}
              style={styles.recenterButton}
            />
          )}
          <View onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
            <MapPanel
              search={search}
              mapQuery={query}
              selectedMarker={selectedMarker}
              onShowLocality={onShowLocality}
            />
          </View>
        </View>
      </MapView>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    spaced: { marginTop: spacing.md },
    banner: { marginBottom: spacing.md, marginHorizontal: spacing.screenMargin },
    overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
    recenterButton: {
      alignSelf: 'flex-end',
      marginRight: spacing.screenMargin,
      marginBottom: spacing.xs,
    },
  });
