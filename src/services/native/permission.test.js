import { Platform } from 'react-native';
import { RESULTS } from 'react-native-permissions';

import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';
import { createPermission } from './permission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function createTestPermission({ checkResult = RESULTS.DENIED, promptResult }) {
  return createPermission({
    keyValueStorage: createFakeKeyValueStorage(),
    storageKey: 'lastRefusal',
    checkPermission: async () => checkResult,
    showPrompt: async () => promptResult,
  });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [RESULTS.DENIED, 'not_asked'],
  [RESULTS.GRANTED, 'granted'],
  [RESULTS.LIMITED, 'granted'],
  [RESULTS.BLOCKED, 'blocked'],
  [RESULTS.UNAVAILABLE, 'blocked'],
])('reports the check result %s as %s', async (checkResult, expectedStatus) => {
  const permission = createTestPermission({ checkResult });

  expect(await permission.getPermissionStatus()).toBe(expectedStatus);
});

it.each([
  [RESULTS.DENIED, 'denied'],
  [RESULTS.BLOCKED, 'blocked'],
])('remembers the prompt result %s on Android', async (promptResult, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const permission = createTestPermission({ promptResult });

  await permission.requestPermission();

  expect(await permission.getPermissionStatus()).toBe(expectedStatus);
});

it('reports not_asked after iOS resets a refusal', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const permission = createTestPermission({ promptResult: RESULTS.BLOCKED });

  await permission.requestPermission();

  expect(await permission.getPermissionStatus()).toBe('not_asked');
});

it('reports not_asked after a one-time grant expires', async () => {
  const permission = createTestPermission({ promptResult: RESULTS.GRANTED });

  await permission.requestPermission();

  expect(await permission.getPermissionStatus()).toBe('not_asked');
});
