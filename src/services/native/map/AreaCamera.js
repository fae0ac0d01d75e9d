import { Camera } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getZoomToFit, subtractBottomPadding } from '../../map/geometry';
import { toCoordinate } from './coordinates';

const ANIMATION_DURATION_MS = 320;

export function AreaCamera({
  ref,
  center: { lat, lng },
  radiusKm,
  viewportSize,
  bottomPadding,
  onZoomChange,
}) {
  const cameraRef = useRef(null);
  const animationDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const fittedStop = useMemo(() => {
    const center = { lat, lng };
    const fittedSize = subtractBottomPadding(viewportSize, bottomPadding);
    const paddingBottom = viewportSize.height - fittedSize.height;
    return {
      ...createCameraStop({ center, zoom: getZoomToFit({ center, radiusKm }, fittedSize) }),
      padding: { paddingTop: 0, paddingRight: 0, paddingBottom, paddingLeft: 0 },
    };
  }, [bottomPadding, lat, lng, radiusKm, viewportSize]);

  // Mapbox subscribes to camera events asynchronously, so it can miss the initial camera.
  const reportInitialZoom = useEffectEvent(() => onZoomChange(fittedStop.zoomLevel));
  useEffect(() => {
    reportInitialZoom();
  }, []);

  function animateCamera(stop) {
    cameraRef.current.setCamera({ ...stop, animationDuration });
  }

  useImperativeHandle(ref, () => ({
    moveCamera: camera => animateCamera({ ...fittedStop, ...createCameraStop(camera) }),
    resetCamera: () => animateCamera(fittedStop),
  }));

  return (
    <Camera
      {...fittedStop}
      ref={cameraRef}
      defaultSettings={fittedStop}
      animationDuration={animationDuration}
    />
  );
}

function createCameraStop({ center, zoom }) {
  return { centerCoordinate: toCoordinate(center), zoomLevel: zoom };
}
