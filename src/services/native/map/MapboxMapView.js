import { MapView } from '@rnmapbox/maps';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme';
import { ViewerDot } from '../../map/ViewerDot';
import { AreaCamera } from './AreaCamera';
import { toPosition } from './coordinates';
import { IndiaWorldview } from './IndiaWorldview';
import { Marker } from './Marker';
import { RadiusCircle } from './RadiusCircle';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/streets-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

/**
 * The camera fits the circle of `radiusKm` around `center`, above `cameraBottomPadding`. A marker
 * is `{ id, position, element, anchor?, accessibilityLabel?, onPress? }`. `fallback` replaces the
 * map when its style cannot load. After that, a failed tile leaves the markers usable.
 */
export function MapboxMapView({
  ref,
  center,
  radiusKm,
  isRadiusVisible = false,
  isInteractive = true,
  viewerPosition,
  markers = [],
  bottomInset = 0,
  cameraBottomPadding = 0,
  onPress,
  onZoomChange,
  fallback = null,
  accessibilityLabel,
  style,
  children,
}) {
  const styleUrl = useTheme().isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL;
  const [initialSize, setInitialSize] = useState(null);
  const [isStyleAvailable, setIsStyleAvailable] = useState(null);
  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;

  function handleLayout({ nativeEvent: { layout } }) {
    if (!initialSize && layout.width > 0 && layout.height > 0) {
      setInitialSize(layout);
    }
  }

  function reportZoom(zoom) {
    onZoomChange?.(Math.floor(zoom));
  }

  if (isStyleAvailable === false) {
    return fallback;
  }

  return (
    <View
      testID="map"
      onLayout={handleLayout}
      style={[styles.map, !isInteractive && styles.inert, style]}
    >
      {initialSize && (
        <MapView
          key={styleUrl}
          styleURL={styleUrl}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          projection="mercator"
          // Android cannot clip a SurfaceView to rounded corners or fade it in a transition.
          surfaceView={false}
          pitchEnabled={false}
          rotateEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
          attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
          onPress={({ geometry }) => onPress?.(toPosition(geometry.coordinates))}
          onCameraChanged={({ properties }) => reportZoom(properties.zoom)}
          onDidFinishLoadingStyle={() => setIsStyleAvailable(true)}
          onMapLoadingError={() => setIsStyleAvailable(isAvailable => isAvailable ?? false)}
        >
          <AreaCamera
            ref={ref}
            center={center}
            radiusKm={radiusKm}
            viewportSize={initialSize}
            bottomPadding={cameraBottomPadding}
            onZoomChange={reportZoom}
          />
          <IndiaWorldview />
          {isRadiusVisible && <RadiusCircle center={center} radiusKm={radiusKm} />}
          {viewerPosition && (
            <Marker marker={{ position: viewerPosition, element: <ViewerDot /> }} />
          )}
          {markers.map(marker => (
            <Marker key={marker.id} marker={marker} />
          ))}
        </MapView>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
