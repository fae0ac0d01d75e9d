import { createSlice } from '@reduxjs/toolkit';

import {
  ClientErrorCode,
  isRequestFulfilled,
  isRequestPending,
  isRequestRejected,
} from '../services/api';

// Some networks are reported as offline although they carry requests. A request that starts after
// such a report acts as a probe: its success overrules the report until a connection fails.
const initialState = { isReportedOnline: true, probeRequestId: null, hasProbeSucceeded: false };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    reportConnectivity: (state, { payload: isReportedOnline }) =>
      isReportedOnline === state.isReportedOnline ? state : { ...initialState, isReportedOnline },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isRequestPending, (state, { meta }) => {
        state.probeRequestId = meta.requestId;
      })
      .addMatcher(isRequestFulfilled, (state, { meta }) => {
        state.hasProbeSucceeded ||= meta.requestId === state.probeRequestId;
      })
      .addMatcher(isRequestRejected, (state, { payload: error }) => {
        state.hasProbeSucceeded &&= error.code !== ClientErrorCode.CONNECTION_FAILED;
      }),
  selectors: {
    selectIsReportedOnline: state => state.isReportedOnline,
    selectIsOffline: state => !state.isReportedOnline && !state.hasProbeSucceeded,
  },
});

export const { reportConnectivity } = connectivitySlice.actions;
export const { selectIsReportedOnline, selectIsOffline } = connectivitySlice.selectors;
