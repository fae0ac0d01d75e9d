import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, requestMultiple } from 'react-native-permissions';

import { LocationStatus, PermissionStatus } from '../statuses';
import { createPermission } from './permission';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 10_000, maximumAge: 300_000 };

// Android's "Approximate" choice grants only the coarse permission, which is sufficient.
const [REQUIRED_PERMISSION, ...OPTIONAL_PERMISSIONS] = Platform.select({
  android: [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION],
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
});

export function createLocation(keyValueStorage) {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  const permission = createPermission({
    keyValueStorage,
    storageKey: 'location.lastRefusal',
    checkPermission: () => check(REQUIRED_PERMISSION),
    async showPrompt() {
      const results = await requestMultiple([REQUIRED_PERMISSION, ...OPTIONAL_PERMISSIONS]);
      return results[REQUIRED_PERMISSION];
    },
  });

  return {
    ...permission,

    /** Resolves to `{ status, position? }` with a LocationStatus. Never shows a prompt. */
    async getCurrentPosition() {
      const status = await permission.getPermissionStatus();
      return status === PermissionStatus.GRANTED ? readPosition() : { status };
    },
  };
}

function readPosition() {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: LocationStatus.AVAILABLE,
          position: { lat: coords.latitude, lng: coords.longitude },
        }),
      error => resolve({ status: getFailureStatus(error) }),
      POSITION_OPTIONS,
    );
  });
}

function getFailureStatus(error) {
  if (error.code === error.PERMISSION_DENIED) {
    return LocationStatus.BLOCKED;
  }
  // POSITION_UNAVAILABLE means "no provider enabled" on Android and "no fix" on iOS.
  if (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android') {
    return LocationStatus.SWITCHED_OFF;
  }
  return LocationStatus.NO_FIX;
}
