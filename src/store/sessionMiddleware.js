import { createListenerMiddleware } from '@reduxjs/toolkit';

import { api, HttpStatus, isRequestRejected } from '../services/api';
import { endSession, selectCurrentUser, SignOutReason } from './sessionSlice';

function isSessionRejected(action, state) {
  return (
    isRequestRejected(action) &&
    action.payload.status === HttpStatus.UNAUTHORIZED &&
    selectCurrentUser(state) !== null
  );
}

/** Ends the session on a 401, and removes the user's data that lives outside the slices. */
export function createSessionMiddleware({ localNotifications }) {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    predicate: isSessionRejected,
    effect: (action, { dispatch }) => dispatch(endSession(SignOutReason.SESSION_EXPIRED)),
  });
  startListening({
    actionCreator: endSession,
    effect: async (action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await localNotifications.cancelAllNotifications();
    },
  });

  return middleware;
}
