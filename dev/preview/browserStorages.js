import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';
import { createFakeTokenStorage } from '../fakes/tokenStorage';

/** Backed by `localStorage`, so that reloading the page acts as restarting the app. */
export const browserStorages = {
  tokenStorage: createFakeTokenStorage(window.localStorage),
  keyValueStorage: createFakeKeyValueStorage(window.localStorage),
};
