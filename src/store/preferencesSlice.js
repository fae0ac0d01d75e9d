import { createSlice } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

const initialState = {
  appearance: 'system',
  // null follows the device's language.
  language: null,
  discoverRadiusKm: 25,
  areNotificationsEnabled: true,
  hasSeenNotificationPrompt: false,
  celebratedMatchIds: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers: builder =>
    // Appearance and language belong to the device, so they also apply to the sign-in screen.
    builder.addCase(endSession, ({ appearance, language }) => ({
      ...initialState,
      appearance,
      language,
    })),
});

export const { updatePreferences } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
