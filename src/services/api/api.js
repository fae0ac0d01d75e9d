import { generatedApi } from './generated/endpoints';

// A refetch requests the loaded pages one after another, so a deeper list is truncated first.
const MAX_REFETCHED_PAGE_COUNT = 5;

const generatedDefinitions = new Map();

function enhanceDefinition(endpointName, definition) {
  const [tag] = definition.providesTags ?? definition.invalidatesTags ?? [];
  generatedDefinitions.set(endpointName, { tag, createRequest: definition.query });
  // The store invalidates a write's tags in one batch with those of its realtime events.
  delete definition.invalidatesTags;
}

generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map(endpointName => [
      endpointName,
      definition => enhanceDefinition(endpointName, definition),
    ]),
  ),
});

/** Returns the OpenAPI tag of a generated endpoint. */
export function getEndpointTag(endpointName) {
  return generatedDefinitions.get(endpointName).tag;
}

function truncatePagesOnRefetch(args, { getCacheEntry, updateCachedData }) {
  const { data, isFetchingNextPage } = getCacheEntry();
  if (!isFetchingNextPage && data?.pages.length > MAX_REFETCHED_PAGE_COUNT) {
    updateCachedData(({ pages, pageParams }) => {
      pages.splice(MAX_REFETCHED_PAGE_COUNT);
      pageParams.splice(MAX_REFETCHED_PAGE_COUNT);
    });
  }
}

export const api = generatedApi.injectEndpoints({
  endpoints: build => ({
    // Pages through any generated endpoint that takes `cursor` and returns `nextCursor`.
    getPages: build.infiniteQuery({
      query: ({ queryArg: { endpointName, args }, pageParam }) =>
        generatedDefinitions.get(endpointName).createRequest({ ...args, cursor: pageParam }),
      providesTags: (result, error, { endpointName }) => [getEndpointTag(endpointName)],
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      onQueryStarted: truncatePagesOnRefetch,
      // A reopened list starts from its first page instead of refetching every page seen before.
      keepUnusedDataFor: 0,
    }),
  }),
});
