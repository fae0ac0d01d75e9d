import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';
import { createTokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const SERVICE = 'app.tappa.cricket.session';

let tokenStorage;

beforeEach(() => {
  jest.clearAllMocks();
  getGenericPassword.mockResolvedValue({ username: 'token', password: 'session-token' });
  tokenStorage = createTokenStorage(createFakeKeyValueStorage());
});

it('stores the token for this device only, with no biometric prompt', async () => {
  await tokenStorage.setToken('session-token');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'session-token', {
    service: SERVICE,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('reads the token that this installation stored', async () => {
  await tokenStorage.setToken('session-token');

  expect(await tokenStorage.getToken()).toBe('session-token');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: SERVICE });
});

it('ignores a token that a previous installation left in the keychain', async () => {
  expect(await tokenStorage.getToken()).toBeNull();
});

it('returns null when the keychain has no entry', async () => {
  await tokenStorage.setToken('session-token');
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

it('removes the token from the keychain', async () => {
  await tokenStorage.setToken('session-token');

  await tokenStorage.clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: SERVICE });
  expect(await tokenStorage.getToken()).toBeNull();
});
