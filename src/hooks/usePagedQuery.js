import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { api } from '../services/api';

const RETAINED_PAGE_COUNT = 5;

function removeLaterPages({ pages, pageParams }) {
  pages.splice(RETAINED_PAGE_COUNT);
  pageParams.splice(RETAINED_PAGE_COUNT);
}

/**
 * Runs a generated list endpoint as an infinite query. Adds to the query's result `items`, the
 * rows of all loaded pages, and `firstPage`, for the fields that accompany the rows. A background
 * refetch requests every loaded page, so `truncatePages` drops all but the first few.
 *
 * @param endpoint A member of `api.endpoints` that takes `cursor` and returns `nextCursor`.
 * @param {object} [args] The endpoint's arguments, without `cursor`.
 * @param {{ skip?: boolean }} [options]
 */
export function usePagedQuery(endpoint, args, options) {
  const dispatch = useDispatch();
  const queryArg = { endpointName: endpoint.name, args };
  const query = api.useGetPagesInfiniteQuery(queryArg, options);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  // Pull to refresh and Retry both happen at the top of the list.
  const refetchFirstPage = () => query.refetch({ refetchCachedPages: false });
  const truncatePages = () =>
    dispatch(api.util.updateQueryData(api.endpoints.getPages.name, queryArg, removeLaterPages));

  return { ...query, items, firstPage: pages?.[0], refetch: refetchFirstPage, truncatePages };
}
