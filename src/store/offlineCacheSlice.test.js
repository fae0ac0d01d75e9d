import {
  cacheResponse,
  MAX_CACHE_CHARACTER_COUNT,
  MAX_ENTRY_AGE_MS,
  offlineCacheSlice,
} from './offlineCacheSlice';

const OVER_HALF_OF_CAPACITY = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT / 2);

function listRetainedKeys(entries) {
  const state = entries
    .map((entry, index) =>
      cacheResponse({ response: {}, isEssential: false, updatedAt: index, ...entry }),
    )
    .reduce(offlineCacheSlice.reducer, offlineCacheSlice.getInitialState());
  return Object.keys(state.entries);
}

it('evicts the oldest response when it is full', () => {
  const keys = listRetainedKeys([
    { key: 'older', response: OVER_HALF_OF_CAPACITY },
    { key: 'newer', response: OVER_HALF_OF_CAPACITY },
  ]);

  expect(keys).toEqual(['newer']);
});

it('keeps an essential response in preference to a newer one', () => {
  const keys = listRetainedKeys([
    { key: 'upcomingMatch', response: OVER_HALF_OF_CAPACITY, isEssential: true },
    { key: 'newer', response: OVER_HALF_OF_CAPACITY },
  ]);

  expect(keys).toEqual(['upcomingMatch']);
});

it('skips an oversized response without evicting others', () => {
  const keys = listRetainedKeys([
    { key: 'small' },
    { key: 'oversized', response: 'x'.repeat(2_100_000) },
  ]);

  expect(keys).toEqual(['small']);
});

it('evicts an expired response', () => {
  const keys = listRetainedKeys([
    { key: 'expired', updatedAt: 0 },
    { key: 'current', updatedAt: MAX_ENTRY_AGE_MS + 1 },
  ]);

  expect(keys).toEqual(['current']);
});
