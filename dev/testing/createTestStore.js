import { cleanup } from '@testing-library/react-native';

import { api } from '../../src/services/api';
import { createStore } from '../../src/store/createStore';
import { selectIsRehydrated } from '../../src/store/persistence';
import { blockFetchWhileOffline } from '../fakes/blockFetchWhileOffline';

let activeInstance = null;

// Resetting the API state aborts the store's requests and clears its cache timers.
async function disposeActiveInstance() {
  await cleanup();
  activeInstance?.store.dispatch(api.util.resetApiState());
  activeInstance?.restoreFetch();
  activeInstance = null;
}

afterEach(disposeActiveInstance);

function waitUntilRehydrated(store) {
  return new Promise(resolve => {
    store.subscribe(() => selectIsRehydrated(store.getState()) && resolve());
  });
}

/** Creates the real store from the storage of `services`, replacing the test's previous store. */
export async function createTestStore(services) {
  await disposeActiveInstance();
  const store = createStore(services);
  activeInstance = { store, restoreFetch: blockFetchWhileOffline(services.connectivity) };
  await waitUntilRehydrated(store);
  return store;
}
