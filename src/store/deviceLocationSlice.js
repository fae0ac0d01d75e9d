import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

const initialState = { status: null, position: null, pendingRequestId: null };

/** Takes the location service, and never shows the permission prompt. */
export const readDeviceLocation = createAsyncThunk('deviceLocation/read', locationService =>
  locationService.getCurrentPosition(),
);

/** The result of the latest read. It is never persisted. */
export const deviceLocationSlice = createSlice({
  name: 'deviceLocation',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(readDeviceLocation.pending, (state, { meta }) => {
        state.pendingRequestId = meta.requestId;
      })
      .addCase(readDeviceLocation.fulfilled, (state, { payload, meta }) =>
        meta.requestId === state.pendingRequestId ? { ...initialState, ...payload } : state,
      )
      .addCase(endSession, () => initialState),
});

export const selectDeviceLocation = deviceLocationSlice.selectSlice;
