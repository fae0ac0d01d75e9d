import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';

import { api } from '../services/api';
import { connectivitySlice } from './connectivitySlice';
import { deviceLocationSlice } from './deviceLocationSlice';
import { draftsSlice } from './draftsSlice';
import { offlineCacheMiddleware } from './offlineCacheMiddleware';
import { offlineCacheSlice } from './offlineCacheSlice';
import { pendingRouteSlice } from './pendingRouteSlice';
import { createPersistenceEnhancer, isRehydratedReducer } from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { createSessionMiddleware } from './sessionMiddleware';
import { sessionSlice, tokenReducer } from './sessionSlice';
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
  toastsSlice,
  { token: tokenReducer, isRehydrated: isRehydratedReducer },
);

export function createStore(services) {
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      // Both development checks would traverse every cached response on each action.
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false })
        .prepend(createSessionMiddleware(services))
        .concat(api.middleware, offlineCacheMiddleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().concat(createPersistenceEnhancer(services)),
  });
}
