import { isAllOf, isFulfilled, isPending, isRejectedWithValue } from '@reduxjs/toolkit';

import { baseApi } from './baseApi';

function isApiAction(action) {
  return action.type.startsWith(`${baseApi.reducerPath}/`);
}

// These match the lifecycle actions of every endpoint, and of no other async thunk.
export const isRequestPending = isAllOf(isApiAction, isPending());
export const isRequestFulfilled = isAllOf(isApiAction, isFulfilled());
export const isRequestRejected = isAllOf(isApiAction, isRejectedWithValue());
