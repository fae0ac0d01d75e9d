import { createSlice } from '@reduxjs/toolkit';

/** The route of a deep link, kept until a signed-in user with a profile can open it. */
export const pendingRouteSlice = createSlice({
  name: 'pendingRoute',
  initialState: null,
  reducers: {
    setPendingRoute: (state, { payload: route }) => route,
    clearPendingRoute: () => null,
  },
});

export const { setPendingRoute, clearPendingRoute } = pendingRouteSlice.actions;
export const selectPendingRoute = pendingRouteSlice.selectSlice;
