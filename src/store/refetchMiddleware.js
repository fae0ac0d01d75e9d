import { api } from '../services/api';
import { selectDueTags, selectHasPendingWrite } from './staleTagsSlice';

// One change on the server arrives as a burst of realtime events.
const BATCH_WINDOW_MS = 100;

function invalidateDueTags() {
  return (dispatch, getState) => dispatch(api.util.invalidateTags(selectDueTags(getState())));
}

/**
 * Invalidates the stale tags in batches, so that each query refetches once. A batch waits while a
 * write is pending, because the write's events can arrive long before its response.
 */
export function refetchMiddleware({ dispatch, getState }) {
  let timeoutId = null;

  return next => action => {
    const result = next(action);
    if (selectDueTags(getState()).length > 0 && !selectHasPendingWrite(getState())) {
      timeoutId ??= setTimeout(() => dispatch(invalidateDueTags()), BATCH_WINDOW_MS);
    } else {
      clearTimeout(timeoutId);
      timeoutId = null;
    }
    return result;
  };
}

/** A thunk that refetches the current batch, even if another write is pending, and waits for it. */
export function waitForRefetches() {
  return async dispatch => {
    await new Promise(resolve => setTimeout(resolve, BATCH_WINDOW_MS));
    dispatch(invalidateDueTags());
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
