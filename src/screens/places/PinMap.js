import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createPinMarker, LocateButton } from '../../components/places';
import { InlineNote, useSelectionHandler } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../theme';
import { MapUnavailableNotice } from './MapUnavailableNotice';

const PIN_RADIUS_KM = 1.5;
const ORIGIN_RADIUS_KM = 4;
const INDIA_AREA = { center: { lat: 22.5, lng: 81 }, radiusKm: 1500 };
// About 100 km across, which covers the error of a tap on the map of all India.
const MIN_PIN_ZOOM = 8;

function getInitialArea(pin, origin) {
  if (pin) {
    return { center: pin, radiusKm: PIN_RADIUS_KM };
  }
  return origin ? { center: origin, radiusKm: ORIGIN_RADIUS_KM } : INDIA_AREA;
}

export function PinMap({ origin, pin, onPinChange }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const mapRef = useRef(null);
  const [area, setArea] = useState(() => getInitialArea(pin, origin));
  const [zoom, setZoom] = useState(null);
  // With a pin, a panel lies between the map and the home bar.
  const bottomInset = pin ? 0 : insets.bottom;

  const handleMapPress = useSelectionHandler(position => {
    Keyboard.dismiss();
    // The first pin opens the panel, which can cover it. `zoom` is rounded down.
    if (!pin) {
      mapRef.current.moveCamera({ center: position, zoom: Math.max(zoom + 1, MIN_PIN_ZOOM) });
    }
    onPinChange(position);
  });

  function handleDevicePosition(position) {
    // An unchanged area does not move a camera that the user has panned away.
    mapRef.current?.resetCamera();
    setArea({ center: position, radiusKm: PIN_RADIUS_KM });
    onPinChange(position);
  }

  return (
    <MapView
      ref={mapRef}
      {...area}
      markers={pin ? [createPinMarker(pin)] : []}
      onPress={handleMapPress}
      onZoomChange={setZoom}
      fallback={<MapUnavailableNotice hasPin={pin !== null} onPosition={onPinChange} />}
      accessibilityLabel={t('common.map')}
      bottomInset={bottomInset}
      style={styles.map}
    >
      <View style={styles.hint}>
        <InlineNote icon="gesture-tap" color="onSurface" weight="semiBold">
          {pin ? t('places.map.movePin') : t('places.map.dropPin')}
        </InlineNote>
      </View>
      <LocateButton
        variant="floating"
        onPosition={handleDevicePosition}
        style={[styles.locateButton, { marginBottom: bottomInset }]}
      />
    </MapView>
  );
}

const createStyles = ({ colors, borderRadii, boxShadows, sizes, spacing }) =>
  StyleSheet.create({
    map: { flex: 1 },
    hint: {
      position: 'absolute',
      top: spacing.md,
      alignSelf: 'center',
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.cardPadding,
      borderWidth: sizes.border,
      borderColor: colors.outline,
      borderRadius: borderRadii.full,
      backgroundColor: colors.surface,
      boxShadow: boxShadows.floating,
      pointerEvents: 'none',
    },
    locateButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  });
