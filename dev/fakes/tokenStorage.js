import { createFakeKeyValueStorage } from './keyValueStorage';

const TOKEN_KEY = 'keychain.token';

/** @param storage Synchronous backing store, such as the browser's `localStorage`. */
export function createFakeTokenStorage(storage) {
  const keyValueStorage = createFakeKeyValueStorage(storage);

  return {
    getToken: () => keyValueStorage.getItem(TOKEN_KEY),
    setToken: token => keyValueStorage.setItem(TOKEN_KEY, token),
    clearToken: () => keyValueStorage.removeItem(TOKEN_KEY),
  };
}
