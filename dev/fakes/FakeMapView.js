import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import {
  getKmPerPixel,
  getZoomToFit,
  offsetPosition,
  subtractBottomPadding,
} from '../../src/services/map/geometry';
import { MarkerContent } from '../../src/services/map/MarkerContent';
import { ViewerDot } from '../../src/services/map/ViewerDot';
import { useTheme } from '../../src/theme';

export { UnavailableMapView } from '../../src/services/map/UnavailableMapView';

const INITIAL_SIZE = { width: 390, height: 560 };
const MARKER_BOX_SIZE = 200;
const LIGHT_COLORS = { land: '#EDF0E8', park: '#D3E8CC', water: '#C2DDF0', road: '#FFFFFF' };
const DARK_COLORS = { land: '#171B19', park: '#14291D', water: '#14293A', road: '#2B312E' };

export function FakeMapView({
  ref,
  center,
  radiusKm,
  isRadiusVisible = false,
  isInteractive = true,
  viewerPosition,
  markers = [],
  cameraBottomPadding = 0,
  onPress,
  onZoomChange,
  accessibilityLabel,
  style,
  children,
}) {
  const [layoutSize, setLayoutSize] = useState(INITIAL_SIZE);
  const size = subtractBottomPadding(layoutSize, cameraBottomPadding);
  const camera = useCamera({ ref, center, radiusKm, size, onZoomChange });
  const { toPoint, toPosition } = createProjection(camera, size);

  function handlePress({ nativeEvent }) {
    // react-native-web passes the DOM click event, which has offsetX in place of locationX.
    const { locationX = nativeEvent.offsetX, locationY = nativeEvent.offsetY } = nativeEvent;
    onPress?.(toPosition({ x: locationX, y: locationY }));
  }

  return (
    <View
      style={[styles.map, !isInteractive && styles.inert, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setLayoutSize(layout)}
    >
      <Backdrop />
      {isRadiusVisible && (
        <RadiusCircle point={toPoint(center)} radius={radiusKm / getKmPerPixel(camera)} />
      )}
      <Pressable
        testID="map"
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      />
      {viewerPosition && (
        <Marker point={toPoint(viewerPosition)} marker={{ element: <ViewerDot /> }} />
      )}
      {markers.map(marker => (
        <Marker key={marker.id} point={toPoint(marker.position)} marker={marker} />
      ))}
      {children}
    </View>
  );
}

function useCamera({ ref, center, radiusKm, size, onZoomChange }) {
  const areaKey = [center.lat, center.lng, radiusKm].join();
  const [movedCamera, setMovedCamera] = useState(null);
  const fittedCamera = { center, zoom: getZoomToFit({ center, radiusKm }, size) };
  const camera = movedCamera?.areaKey === areaKey ? movedCamera : fittedCamera;
  const reportZoom = useEffectEvent(zoom => onZoomChange?.(zoom));

  useEffect(() => {
    reportZoom(Math.floor(camera.zoom));
  }, [camera.zoom]);
  useImperativeHandle(ref, () => ({
    moveCamera: nextCamera => setMovedCamera({ ...nextCamera, areaKey }),
    resetCamera: () => setMovedCamera(null),
  }));

  return camera;
}

function createProjection(camera, { width, height }) {
  const { lat, lng } = camera.center;
  const kmPerPixel = getKmPerPixel(camera);
  const nextPixel = offsetPosition(camera.center, { eastKm: kmPerPixel, northKm: -kmPerPixel });
  const latPerPixel = nextPixel.lat - lat;
  const lngPerPixel = nextPixel.lng - lng;

  return {
    toPoint: position => ({
      x: width / 2 + (position.lng - lng) / lngPerPixel,
      y: height / 2 + (position.lat - lat) / latPerPixel,
    }),
    toPosition: ({ x, y }) => ({
      lat: lat + (y - height / 2) * latPerPixel,
      lng: lng + (x - width / 2) * lngPerPixel,
    }),
  };
}

function Backdrop() {
  const { land, park, water, road } = useTheme().isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <Svg
      style={styles.layer}
      viewBox="0 0 390 690"
      preserveAspectRatio="xMidYMid slice"
      fill="none"
    >
      <Rect width={390} height={690} fill={land} />
      <Path d="M250 97l120-19 10 110-110 20zM30 368l124 10 6 110-140-10z" fill={park} />
      <Path d="M-10 280c80-60 130 36 220 30s110-84 190-54" stroke={water} strokeWidth={20} />
      <Path d="M-5 150l400 52M120-5l50 700M-5 472l400-58" stroke={road} strokeWidth={8} />
      <Path
        d="M0 48l390-10M54 0l22 690M232 0l-8 690M322 0l-36 690M0 346l390 18M196 0l194 122M0 590l390 30"
        stroke={road}
        strokeWidth={3}
      />
    </Svg>
  );
}

function RadiusCircle({ point, radius }) {
  const { primary } = useTheme().colors;

  return (
    <Svg style={styles.layer} fill={primary} fillOpacity={0.07} stroke={primary}>
      <Circle cx={point.x} cy={point.y} r={radius} strokeWidth={1.5} strokeDasharray="5 5" />
    </Svg>
  );
}

function Marker({ point, marker }) {
  const offset = { left: point.x - MARKER_BOX_SIZE / 2, top: point.y - MARKER_BOX_SIZE / 2 };

  return (
    <View style={[styles.marker, marker.anchor === 'bottom' && styles.bottomAnchored, offset]}>
      <MarkerContent marker={marker} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottomAnchored: { height: MARKER_BOX_SIZE / 2, justifyContent: 'flex-end' },
});
