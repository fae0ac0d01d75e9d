import notifee from '@notifee/react-native';

import { createNativeServices } from '.';
import { createFakeServices } from '../../../dev/fakes';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({ getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

function listMemberPaths(services) {
  return Object.entries(services).flatMap(([serviceName, service]) => [
    serviceName,
    ...Object.keys(service).map(methodName => `${serviceName}.${methodName}`),
  ]);
}

it('has a fake for every service and method', () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  const nativePaths = listMemberPaths(createNativeServices({ apiUrl: 'https://api.example.test' }));

  const fakePaths = listMemberPaths(createFakeServices());

  expect(fakePaths).toEqual(expect.arrayContaining(nativePaths));
});
