import { api } from '../services/api';
import { selectDueTags } from './staleTagsSlice';

// A write's response and the realtime events that it causes arrive within this time.
const BATCH_WINDOW_MS = 100;

/** Invalidates the stale tags once per batch window, so that each query refetches once. */
export function refetchMiddleware({ dispatch, getState }) {
  const invalidateDueTags = () => dispatch(api.util.invalidateTags(selectDueTags(getState())));
  let timeoutId = null;

  return next => action => {
    const result = next(action);
    if (selectDueTags(getState()).length > 0) {
      timeoutId ??= setTimeout(invalidateDueTags, BATCH_WINDOW_MS);
    } else {
      clearTimeout(timeoutId);
      timeoutId = null;
    }
    return result;
  };
}

/** A thunk that resolves once the queries of the current batch have refetched. */
export function waitForRefetches() {
  return async dispatch => {
    await new Promise(resolve => setTimeout(resolve, BATCH_WINDOW_MS));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
