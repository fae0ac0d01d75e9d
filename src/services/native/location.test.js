import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';
import { createLocation } from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

let location;

beforeEach(() => {
  jest.clearAllMocks();
  location = createLocation(createFakeKeyValueStorage());
});

it("turns off the library's own prompts and background updates", () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

it('returns the current position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 18.5, longitude: 73.8 } }),
  );

  const result = await location.getCurrentPosition();

  expect(result).toEqual({ status: 'available', position: { lat: 18.5, lng: 73.8 } });
});

it('neither prompts nor reads a position without the permission', async () => {
  check.mockResolvedValueOnce(RESULTS.DENIED);

  const result = await location.getCurrentPosition();

  expect(result).toEqual({ status: 'not_asked' });
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

it('counts an approximate location as granted', async () => {
  requestMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: RESULTS.GRANTED,
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: RESULTS.DENIED,
    [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: RESULTS.GRANTED,
  });

  expect(await location.requestPermission()).toBe('granted');
});

it.each([
  ['PERMISSION_DENIED', 'blocked'],
  ['POSITION_UNAVAILABLE', Platform.select({ android: 'switched_off', ios: 'no_fix' })],
  ['TIMEOUT', 'no_fix'],
])('reports the error %s as %s', async (errorName, expectedStatus) => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ ...ERROR_CODES, code: ERROR_CODES[errorName] }),
  );

  expect(await location.getCurrentPosition()).toEqual({ status: expectedStatus });
});
