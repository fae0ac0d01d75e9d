import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { api } from '../services/api';
import { connectivitySlice } from './connectivitySlice';
import { deviceLocationSlice, readDeviceLocation } from './deviceLocationSlice';
import { draftsSlice } from './draftsSlice';
import { offlineCacheMiddleware } from './offlineCacheMiddleware';
import { offlineCacheSlice } from './offlineCacheSlice';
import { pendingRouteSlice } from './pendingRouteSlice';
import {
  createPersistenceEnhancer,
  createRehydratingReducer,
  isRehydratedReducer,
  storageVersionReducer,
} from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { refetchMiddleware } from './refetchMiddleware';
import { resumptionsSlice } from './resumptionsSlice';
import { retryMiddleware } from './retryMiddleware';
import { createSessionMiddleware } from './sessionMiddleware';
import { sessionSlice, tokenReducer } from './sessionSlice';
import { staleTagsSlice } from './staleTagsSlice';
import { toastsSlice } from './toastsSlice';

const rootReducer = combineSlices(
  api,
  connectivitySlice,
  deviceLocationSlice,
  draftsSlice,
  offlineCacheSlice,
  pendingRouteSlice,
  preferencesSlice,
  resumptionsSlice,
  sessionSlice,
  staleTagsSlice,
  toastsSlice,
  { token: tokenReducer, isRehydrated: isRehydratedReducer, storageVersion: storageVersionReducer },
);

export function createStore(services) {
  const store = configureStore({
    reducer: createRehydratingReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      // Both development checks would traverse every cached response on each action.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(createSessionMiddleware(services))
        .concat(api.middleware, offlineCacheMiddleware, refetchMiddleware, retryMiddleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().concat(createPersistenceEnhancer(services)),
  });
  // A recent fix arrives while the storage is read, so Home's first request already uses it.
  store.dispatch(readDeviceLocation(services.location));
  return store;
}
