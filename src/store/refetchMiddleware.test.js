import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import { createTestStore } from '../../dev/testing/createTestStore';
import {
  createErrorResponse,
  createNetworkError,
  delayForever,
  mockRoute,
} from '../../dev/testing/mockServer';
import { api } from '../services/api';
import { waitForRefetches } from './refetchMiddleware';
import { reportResumption } from './resumptionsSlice';
import { deferTag, markTagsStale } from './staleTagsSlice';

const COUNT_ROUTE = 'GET /notifications/unread-count';

let store;
let countRequests;

beforeEach(async () => {
  store = await createTestStore(createFakeServices());
  mockRoute(COUNT_ROUTE, { unreadCount: 1 });
  await store.dispatch(api.endpoints.getUnreadCount.initiate());
  countRequests = mockRoute(COUNT_ROUTE, { unreadCount: 0 });
});

afterEach(() => jest.useRealTimers());

function markAllRead(response) {
  mockRoute('PUT /notifications/read', response);
  return store.dispatch(api.endpoints.markAllNotificationsRead.initiate());
}

function createReport(response) {
  mockRoute('POST /reports', response);
  return store.dispatch(api.endpoints.createReport.initiate({ body: {} }));
}

it('refetches once for a write and its realtime event', async () => {
  await markAllRead(null);

  store.dispatch(markTagsStale(['notifications']));

  await store.dispatch(waitForRefetches());
  await store.dispatch(waitForRefetches());
  expect(countRequests).toHaveLength(1);
});

it('holds a refetch while a write is pending', async () => {
  jest.useFakeTimers();
  markAllRead(delayForever);

  store.dispatch(markTagsStale(['notifications']));

  await jest.advanceTimersByTimeAsync(5000);
  expect(countRequests).toEqual([]);
});

it('refetches for a finished write while another is pending', async () => {
  createReport(delayForever);

  await markAllRead(null);

  await store.dispatch(waitForRefetches());
  expect(countRequests).toHaveLength(1);
});

it('refetches after an aborted write', async () => {
  const write = markAllRead(() => write.abort());

  await waitFor(() => expect(countRequests).toHaveLength(1));
});

it('refetches after a write that got no response', async () => {
  await markAllRead(createNetworkError());

  await store.dispatch(waitForRefetches());
  expect(countRequests).toHaveLength(1);
});

it('does not refetch after a write under an unrelated tag', async () => {
  await createReport({});

  await store.dispatch(waitForRefetches());
  expect(countRequests).toEqual([]);
});

it('does not refetch notifications after an availability answer', async () => {
  const requests = mockRoute('PUT /matches/*', {});

  await store.dispatch(api.endpoints.answerAvailability.initiate({ body: { available: true } }));

  await store.dispatch(waitForRefetches());
  expect(requests).toHaveLength(1);
  expect(countRequests).toEqual([]);
});

it.each([
  ['does not repeat a successful', { items: [] }, 1],
  ['repeats a failed', createNetworkError(), 2],
])('%s place search on resumption', async (description, response, expectedRequestCount) => {
  const requests = mockRoute('GET /places', response);
  await store.dispatch(api.endpoints.searchPlaces.initiate({ q: 'Baner' }));

  store.dispatch(reportResumption());

  await store.dispatch(waitForRefetches());
  expect(requests).toHaveLength(expectedRequestCount);
});

it('repeats a failed list on resumption although its tag is deferred', async () => {
  const requests = mockRoute('GET /discover/clubs', createNetworkError());
  await store.dispatch(api.endpoints.getPages.initiate({ endpointName: 'listNearbyClubs' }));
  store.dispatch(deferTag('discover'));

  store.dispatch(reportResumption());

  await store.dispatch(waitForRefetches());
  expect(requests).toHaveLength(2);
});

it('refetches under every tag after a 403', async () => {
  await createReport(createErrorResponse(403, 'forbidden'));

  await store.dispatch(waitForRefetches());
  expect(countRequests).toHaveLength(1);
});

it('refetches a query that is invalidated while its request is pending', async () => {
  mockRoute(COUNT_ROUTE, () => {
    mockRoute(COUNT_ROUTE, { unreadCount: 3 });
    store.dispatch(api.util.invalidateTags(['notifications']));
    return { unreadCount: 2 };
  });

  store.dispatch(markTagsStale(['notifications']));

  const selectCount = api.endpoints.getUnreadCount.select();
  await waitFor(() => expect(selectCount(store.getState()).data).toEqual({ unreadCount: 3 }));
});
