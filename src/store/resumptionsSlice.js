import { createSlice } from '@reduxjs/toolkit';

/** Counts the returns to the foreground or to a network. Each one refetches and reconnects. */
export const resumptionsSlice = createSlice({
  name: 'resumptions',
  initialState: 0,
  reducers: {
    reportResumption: count => count + 1,
  },
});

export const { reportResumption } = resumptionsSlice.actions;
export const selectResumptionCount = resumptionsSlice.selectSlice;
