import { createFakeKeyValueStorage } from './keyValueStorage';

const TOKEN_STORAGE_KEY = 'keychain.token';

/** @param storage Synchronous backing store, such as the browser's `localStorage`. */
export function createFakeTokenStorage(storage) {
  const keyValueStorage = createFakeKeyValueStorage(storage);

  return {
    getToken: () => keyValueStorage.getItem(TOKEN_STORAGE_KEY),
    setToken: token => keyValueStorage.setItem(TOKEN_STORAGE_KEY, token),
    clearToken: () => keyValueStorage.removeItem(TOKEN_STORAGE_KEY),
  };
}
