import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'app.tappa.cricket.session';
const KEYCHAIN_USERNAME = 'token';

// The iOS keychain survives an uninstall and keyValueStorage does not, so a token without this
// flag belongs to a previous installation.
const HAS_TOKEN_KEY = 'tokenStorage.hasToken';

export function createTokenStorage(keyValueStorage) {
  return {
    async getToken() {
      if (!(await keyValueStorage.getItem(HAS_TOKEN_KEY))) {
        return null;
      }
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      await setGenericPassword(KEYCHAIN_USERNAME, token, {
        service: KEYCHAIN_SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await keyValueStorage.setItem(HAS_TOKEN_KEY, 'true');
    },

    async clearToken() {
      await keyValueStorage.removeItem(HAS_TOKEN_KEY);
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
