import { createSlice } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

/** Maps a form's draft key to the `json` of its unsaved values and their `idempotencyKey`. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    saveDraft(state, { payload: { draftKey, json, idempotencyKey } }) {
      state[draftKey] = { json, idempotencyKey };
    },
    removeDraft(state, { payload: draftKey }) {
      delete state[draftKey];
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => ({})),
  selectors: {
    selectDraft: (state, draftKey) => state[draftKey],
  },
});

export const { saveDraft, removeDraft } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
