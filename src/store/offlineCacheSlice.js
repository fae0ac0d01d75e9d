import { createSlice } from '@reduxjs/toolkit';

import { API_SCHEMA_HASH } from '../services/api';
import { endSession } from './sessionSlice';

// Android cannot read a stored value over 2 MB, and one Devanagari character takes 3 bytes.
export const MAX_CACHE_CHARACTER_COUNT = 500_000;
export const MAX_ENTRY_AGE_MS = 30 * 24 * 60 * 60 * 1000;

function compareRetentionPriority([, first], [, second]) {
  return second.isEssential - first.isEssential || second.updatedAt - first.updatedAt;
}

function evictEntries(entries, now) {
  let totalCharacterCount = 0;
  for (const [key, entry] of Object.entries(entries).sort(compareRetentionPriority)) {
    const isExpired = now - entry.updatedAt > MAX_ENTRY_AGE_MS;
    if (isExpired || totalCharacterCount + entry.characterCount > MAX_CACHE_CHARACTER_COUNT) {
      delete entries[key];
    } else {
      totalCharacterCount += entry.characterCount;
    }
  }
}

/**
 * The last response of each query. It is separate from RTK Query's cache, which deletes an
 * unsubscribed entry as soon as one of its tags is invalidated.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: { schemaHash: API_SCHEMA_HASH, updatedAt: null, entries: {} },
  reducers: {
    cacheResponse(state, { payload }) {
      const { key, ...entry } = payload;
      state.entries[key] = { ...entry, characterCount: JSON.stringify(payload).length };
      state.updatedAt = entry.updatedAt;
      evictEntries(state.entries, entry.updatedAt);
    },
    removeCachedResponse(state, { payload: key }) {
      delete state.entries[key];
    },
    removeNonEssentialResponses(state) {
      state.entries = Object.fromEntries(
        Object.entries(state.entries).filter(([, entry]) => entry.isEssential),
      );
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => offlineCacheSlice.getInitialState()),
  selectors: {
    selectCachedResponse: (state, key) => state.entries[key]?.response,
    selectCacheUpdatedAt: state => state.updatedAt,
  },
});

export const { cacheResponse, removeCachedResponse, removeNonEssentialResponses } =
  offlineCacheSlice.actions;
export const { selectCachedResponse, selectCacheUpdatedAt } = offlineCacheSlice.selectors;
