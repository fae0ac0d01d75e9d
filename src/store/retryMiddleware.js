import { isAnyOf } from '@reduxjs/toolkit';

import { api, getEndpointTag, isRequestFulfilled, isRequestRejected } from '../services/api';
import { selectIsOffline } from './connectivitySlice';
import { markTagsStale } from './staleTagsSlice';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

const isRequestSettled = isAnyOf(isRequestFulfilled, isRequestRejected);

// A failed first load and a failed next page, which has a `direction`, offer Retry instead.
function isFailedRefresh(action, state) {
  const { endpointName, originalArgs, direction } = action.meta.arg;
  const { data } = api.endpoints[endpointName].select(originalArgs)(state);
  return isRequestRejected(action) && action.payload.isRetryable && Boolean(data) && !direction;
}

function getQueryTag({ endpointName, originalArgs }) {
  const isPaged = endpointName === api.endpoints.getPages.name;
  return getEndpointTag(isPaged ? originalArgs.endpointName : endpointName);
}

/**
 * Repeats a failed refresh with exponential backoff, because its screen keeps the old content and
 * shows no error. It stops offline: the return to a network refetches every query.
 */
export function retryMiddleware({ dispatch, getState }) {
  const retriesByCacheKey = new Map();

  function updateRetry(action) {
    const { arg } = action.meta;
    const { timeoutId, delayMs = MIN_RETRY_DELAY_MS } =
      retriesByCacheKey.get(arg.queryCacheKey) ?? {};
    clearTimeout(timeoutId);
    retriesByCacheKey.delete(arg.queryCacheKey);

    if (isFailedRefresh(action, getState()) && !selectIsOffline(getState())) {
      retriesByCacheKey.set(arg.queryCacheKey, {
        timeoutId: setTimeout(() => dispatch(markTagsStale([getQueryTag(arg)])), delayMs),
        delayMs: Math.min(2 * delayMs, MAX_RETRY_DELAY_MS),
      });
    }
  }

  return next => action => {
    const result = next(action);
    if (isRequestSettled(action) && action.meta.arg.type === 'query') {
      updateRetry(action);
    } else if (api.util.resetApiState.match(action)) {
      retriesByCacheKey.forEach(({ timeoutId }) => clearTimeout(timeoutId));
      retriesByCacheKey.clear();
    }
    return result;
  };
}
