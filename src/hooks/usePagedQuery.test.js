import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createFakeServices } from '../../dev/fakes';
import { createTestStore } from '../../dev/testing/createTestStore';
import { createPage } from '../../dev/testing/factories';
import { mockRoute } from '../../dev/testing/mockServer';
import { api } from '../services/api';
import { usePagedQuery } from './usePagedQuery';

function mockOneRowPages() {
  return mockRoute('GET /notifications', ({ query }) => {
    const pageNumber = Number(query.cursor ?? 1);
    return createPage([pageNumber], { nextCursor: String(pageNumber + 1) });
  });
}

async function renderLoadedQuery(pageCount) {
  mockOneRowPages();
  const store = await createTestStore(createFakeServices());
  const { result } = await renderHook(() => usePagedQuery(api.endpoints.listNotifications), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(result.current.items).toHaveLength(1));
  for (let loadedCount = 1; loadedCount < pageCount; loadedCount++) {
    await act(() => result.current.fetchNextPage());
  }
  await waitFor(() => expect(result.current.items).toHaveLength(pageCount));
  return { result, store };
}

it('requests only the first page on a manual refetch', async () => {
  const { result } = await renderLoadedQuery(3);
  const requests = mockOneRowPages();

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.items).toEqual([1]));
  expect(requests).toHaveLength(1);
});

it('keeps every loaded page through an invalidation', async () => {
  const { result, store } = await renderLoadedQuery(7);
  const requests = mockOneRowPages();

  await act(() => store.dispatch(api.util.invalidateTags(['notifications'])));

  await waitFor(() => expect(requests).toHaveLength(7));
  await waitFor(() => expect(result.current.isFetching).toBe(false));
  expect(result.current.items).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

it('keeps the first five pages on truncatePages', async () => {
  const { result } = await renderLoadedQuery(7);

  await act(() => result.current.truncatePages());

  await waitFor(() => expect(result.current.items).toEqual([1, 2, 3, 4, 5]));
});
