import { createSlice } from '@reduxjs/toolkit';

import {
  api,
  getEndpointTag,
  isRequestFulfilled,
  isRequestRejected,
  listInvalidatedTags,
} from '../services/api';

// A failed write also counts: the server may have saved it, or refused it because data changed.
function isWriteSettled(action) {
  const isSettled = isRequestFulfilled(action) || isRequestRejected(action);
  return isSettled && action.meta.arg.type === 'mutation';
}

function listWriteTags(action) {
  const error = isRequestRejected(action) ? action.payload : undefined;
  return listInvalidatedTags(getEndpointTag(action.meta.arg.endpointName), error);
}

function addTags(state, tags) {
  state.tags = [...new Set([...state.tags, ...tags])];
}

/** The cache tags that await invalidation. Those in `deferredTags` wait until they are resumed. */
export const staleTagsSlice = createSlice({
  name: 'staleTags',
  initialState: { tags: [], deferredTags: [] },
  reducers: {
    markTagsStale: (state, { payload: tags }) => addTags(state, tags),
    deferTag(state, { payload: tag }) {
      state.deferredTags.push(tag);
    },
    resumeTag(state, { payload: resumedTag }) {
      state.deferredTags = state.deferredTags.filter(tag => tag !== resumedTag);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(api.util.invalidateTags, (state, { payload: invalidatedTags }) => {
        state.tags = state.tags.filter(tag => !invalidatedTags.includes(tag));
      })
      .addCase(api.util.resetApiState, state => {
        state.tags = [];
      })
      .addMatcher(isWriteSettled, (state, action) => addTags(state, listWriteTags(action))),
  selectors: {
    selectDueTags: ({ tags, deferredTags }) => tags.filter(tag => !deferredTags.includes(tag)),
  },
});

export const { markTagsStale, deferTag, resumeTag } = staleTagsSlice.actions;
export const { selectDueTags } = staleTagsSlice.selectors;
