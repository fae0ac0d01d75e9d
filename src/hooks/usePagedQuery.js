import { useMemo } from 'react';

import { api } from '../services/api';

/**
 * Runs a generated list endpoint as an infinite query. Adds to the query's result `items`, the
 * rows of all loaded pages, and `firstPage`, for the fields that accompany the rows.
 *
 * @param endpoint A member of `api.endpoints` that takes `cursor` and returns `nextCursor`.
 * @param {object} [args] The endpoint's arguments, without `cursor`.
 * @param {{ skip?: boolean }} [options]
 */
export function usePagedQuery(endpoint, args, options) {
  const query = api.useGetPagesInfiniteQuery({ endpointName: endpoint.name, args }, options);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  // Pull to refresh and Retry both happen at the top of the list.
  const refetchFirstPage = () => query.refetch({ refetchCachedPages: false });

  return { ...query, items, firstPage: pages?.[0], refetch: refetchFirstPage };
}
