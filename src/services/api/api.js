import { addTagTypes, generatedApi } from './generated/endpoints';

const generatedDefinitions = new Map();

function enhanceDefinition(endpointName, definition) {
  const [tag] = definition.providesTags ?? definition.invalidatesTags ?? [];
  generatedDefinitions.set(endpointName, { tag, createRequest: definition.query });
  // The store invalidates a write's tags in one batch with those of its realtime events.
  delete definition.invalidatesTags;
  if (tag === 'places') {
    // The gazetteer does not change while the app runs, so only a failed request is repeated.
    definition.providesTags = (result, error) => (error ? [tag] : []);
  }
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

export const api = generatedApi.injectEndpoints({
  endpoints: build => ({
    // Pages through any generated endpoint that takes `cursor` and returns `nextCursor`.
    getPages: build.infiniteQuery({
      query: ({ queryArg: { endpointName, args }, pageParam }) =>
        generatedDefinitions.get(endpointName).createRequest({ ...args, cursor: pageParam }),
      // A failed list joins any refetch, because a hidden tab can be deferring the list's own tag.
      providesTags: (result, error, { endpointName }) =>
        error ? addTagTypes : [getEndpointTag(endpointName)],
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      // A reopened list starts from its first page instead of refetching every page seen before.
      keepUnusedDataFor: 0,
    }),
  }),
});
