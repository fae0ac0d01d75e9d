import {
  ALL_TAGS,
  api,
  getEndpointTag,
  isRequestFulfilled,
  isRequestPending,
  isRequestRejected,
  isUnavailableError,
} from '../services/api';
import { getOfflineCacheKey, isEssentialResponse } from './offlineCachePolicy';
import {
  cacheResponse,
  removeCachedResponse,
  removeNonEssentialResponses,
  selectCachedResponse,
} from './offlineCacheSlice';

// A paged list is stored as the response of its first page, under the generated endpoint's name.
function describeQuery({ endpointName, originalArgs }) {
  const isPaged = endpointName === api.endpoints.getPages.name;
  const request = isPaged ? originalArgs : { endpointName, args: originalArgs };
  return { isPaged, endpointName: request.endpointName, key: getOfflineCacheKey(request) };
}

function restoreResponse({ dispatch, getState }, action, { key, isPaged }) {
  const { endpointName, originalArgs } = action.meta.arg;
  const response = selectCachedResponse(getState(), key);
  if (response && !api.endpoints[endpointName].select(originalArgs)(getState()).data) {
    const value = isPaged ? { pages: [response], pageParams: [null] } : response;
    const patches = [{ op: 'replace', path: [], value }];
    dispatch(api.util.patchQueryData(endpointName, originalArgs, patches));
  }
}

function storeResponse({ dispatch }, action, { key, isPaged, endpointName }) {
  const response = isPaged ? action.payload.pages[0] : action.payload;
  const isEssential = isEssentialResponse(endpointName, response);
  dispatch(
    cacheResponse({ key, response, isEssential, updatedAt: action.meta.fulfilledTimeStamp }),
  );
}

function handleQueryAction(store, action) {
  const query = describeQuery(action.meta.arg);
  if (!query.key) {
    return;
  }
  if (isRequestPending(action)) {
    restoreResponse(store, action, query);
  } else if (isRequestFulfilled(action)) {
    storeResponse(store, action, query);
  } else if (isUnavailableError(action.payload)) {
    store.dispatch(removeCachedResponse(query.key));
  }
}

function handleMutationAction({ dispatch }, action) {
  // Stored responses and hidden tabs would keep showing a blocked user while offline.
  if (isRequestFulfilled(action) && getEndpointTag(action.meta.arg.endpointName) === 'blocks') {
    dispatch(removeNonEssentialResponses());
    dispatch(api.util.invalidateTags(ALL_TAGS));
  }
}

/** Stores each query's response, and gives a starting query the stored one as its initial data. */
export const offlineCacheMiddleware = store => next => action => {
  const result = next(action);
  if (isRequestPending(action) || isRequestFulfilled(action) || isRequestRejected(action)) {
    const handleAction =
      action.meta.arg.type === 'query' ? handleQueryAction : handleMutationAction;
    handleAction(store, action);
  }
  return result;
};
