import { createReducer, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '../services/api';

export const SignOutReason = Object.freeze({
  ACCOUNT_DELETED: 'account_deleted',
  SESSION_EXPIRED: 'session_expired',
});

const isCurrentUserResponse = isAnyOf(
  api.endpoints.getCurrentUser.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, signOutReason: null },
  reducers: {
    startSession: (state, { payload }) => ({ user: payload.user, signOutReason: null }),
    endSession: (state, { payload: signOutReason = null }) => ({ user: null, signOutReason }),
  },
  extraReducers: builder =>
    builder.addMatcher(isCurrentUserResponse, (state, { payload: user }) => {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    }),
  selectors: {
    selectCurrentUser: state => state.user,
    selectSignOutReason: state => state.signOutReason,
  },
});

export const { startSession, endSession } = sessionSlice.actions;
export const { selectCurrentUser, selectSignOutReason } = sessionSlice.selectors;

/** The token has its own root key because it is the only value stored in the keychain. */
export const tokenReducer = createReducer(null, builder =>
  builder
    .addCase(startSession, (state, { payload }) => payload.token)
    .addCase(endSession, () => null),
);

export const selectToken = state => state.token;
