import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';

import { api } from '../services/api';
import { connectivitySlice } from './connectivitySlice';
import { deviceLocationSlice } from './deviceLocationSlice';
import { draftsSlice } from './draftsSlice';
import { offlineCacheMiddleware } from './offlineCacheMiddleware';
import { offlineCacheSlice } from './offlineCacheSlice';
import { pendingRouteSlice } from './pendingRouteSlice';
import {
  createPersistenceEnhancer,
  isRehydratedReducer,
  storageVersionReducer,
} from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { refetchMiddleware } from './refetchMiddleware';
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
  sessionSlice,
  staleTagsSlice,
  toastsSlice,
  { token: tokenReducer, isRehydrated: isRehydratedReducer, storageVersion: storageVersionReducer },
);

export function createStore(services) {
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      // Both development checks would traverse every cached response on each action.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(createSessionMiddleware(services))
        .concat(api.middleware, offlineCacheMiddleware, refetchMiddleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().concat(createPersistenceEnhancer(services)),
  });
}
