import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocation } from './useDeviceLocation';
import { useNearestLocalities } from './useNearestLocalities';
import { useSignedInUser } from './useSignedInUser';

export const OUTSIDE_INDIA_CAUSE = 'outside_india';

// About 100 m: a new fix at the same spot then keeps the arguments of the open queries.
const CENTER_DECIMALS = 3;

const roundCoordinate = degrees => Number(degrees.toFixed(CENTER_DECIMALS));

/**
 * Returns the centre of "nearby": the device position, or else the home locality.
 * `fallbackCause` is a LocationStatus or OUTSIDE_INDIA_CAUSE, and null during the first read.
 */
export function useSearchCenter() {
  const { t } = useTranslation();
  const { homePlace } = useSignedInUser();
  const { status, position } = useDeviceLocation();
  const homeCenter = useMemo(
    () => ({ lat: homePlace.lat, lng: homePlace.lng }),
    [homePlace.lat, homePlace.lng],
  );
  const deviceCenter = useMemo(
    () => position && { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) },
    [position],
  );
  const { nearestLocality, isOutsideIndia } = useNearestLocalities(deviceCenter);

  if (!deviceCenter || isOutsideIndia) {
    const fallbackCause = isOutsideIndia ? OUTSIDE_INDIA_CAUSE : status;
    return { center: homeCenter, label: homePlace.label, devicePosition: null, fallbackCause };
  }

  const label = nearestLocality?.label ?? t('places.currentLocation');
  return { center: deviceCenter, label, devicePosition: position, fallbackCause: null };
}
