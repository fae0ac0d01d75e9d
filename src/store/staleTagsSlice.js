import { createSlice } from '@reduxjs/toolkit';

import { ALL_TAGS, api, isRequestRejected, listMutationTags } from '../services/api';
import { reportResumption } from './resumptionsSlice';

const isWriteAction = action => action.meta?.arg?.type === 'mutation';

function addTags(state, tags) {
  state.tags = [...new Set([...state.tags, ...tags])];
}

function trackWrite(state, action) {
  const { arg, requestId, requestStatus } = action.meta;
  if (requestStatus === 'pending') {
    state.pendingWriteIds.push(requestId);
    return;
  }
  state.pendingWriteIds = state.pendingWriteIds.filter(id => id !== requestId);
  // A failed write also counts: the server may have saved it, or refused it because data changed.
  const error = isRequestRejected(action) ? action.payload : undefined;
  addTags(state, listMutationTags(arg.endpointName, error));
}

/** The cache tags that await invalidation. Those in `deferredTags` wait until they are resumed. */
export const staleTagsSlice = createSlice({
  name: 'staleTags',
  initialState: { tags: [], deferredTags: [], pendingWriteIds: [] },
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
      .addCase(reportResumption, state => addTags(state, ALL_TAGS))
      .addCase(api.util.invalidateTags, (state, { payload: invalidatedTags }) => {
        state.tags = state.tags.filter(tag => !invalidatedTags.includes(tag));
      })
      .addCase(api.util.resetApiState, state => {
        state.tags = [];
      })
      .addMatcher(isWriteAction, trackWrite),
  selectors: {
    selectDueTags: ({ tags, deferredTags }) => tags.filter(tag => !deferredTags.includes(tag)),
    selectHasPendingWrite: ({ pendingWriteIds }) => pendingWriteIds.length > 0,
  },
});

export const { markTagsStale, deferTag, resumeTag } = staleTagsSlice.actions;
export const { selectDueTags, selectHasPendingWrite } = staleTagsSlice.selectors;
