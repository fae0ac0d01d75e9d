import { createFakeServices } from '../../dev/fakes';
import { createTestStore } from '../../dev/testing/createTestStore';
import { createErrorResponse, createNetworkError, mockRoute } from '../../dev/testing/mockServer';
import { api } from '../services/api';
import { reportConnectivity } from './connectivitySlice';
import { selectDueTags } from './staleTagsSlice';

const COUNT_RESPONSE = { unreadCount: 1 };

let store;

beforeEach(async () => {
  store = await createTestStore(createFakeServices());
  jest.useFakeTimers({ advanceTimers: true });
});

afterEach(() => jest.useRealTimers());

async function fetchWithResponses(responses) {
  for (const response of responses) {
    mockRoute('GET /notifications/unread-count', response);
    await store.dispatch(api.endpoints.getUnreadCount.initiate(undefined, { forceRefetch: true }));
  }
}

it('repeats a failed refresh after 2 s', async () => {
  await fetchWithResponses([COUNT_RESPONSE, createNetworkError()]);

  jest.advanceTimersByTime(2000);

  expect(selectDueTags(store.getState())).toEqual(['notifications']);
});

it.each([
  ['a failed first load', [createNetworkError()]],
  ['a 404', [COUNT_RESPONSE, createErrorResponse(404, 'not_found')]],
  ['a second failure', [COUNT_RESPONSE, createNetworkError(), createNetworkError()]],
  ['a failure followed by a success', [COUNT_RESPONSE, createNetworkError(), COUNT_RESPONSE]],
])('repeats nothing 2 s after %s', async (description, responses) => {
  await fetchWithResponses(responses);

  jest.advanceTimersByTime(2000);

  expect(selectDueTags(store.getState())).toEqual([]);
});

it('repeats nothing while offline', async () => {
  await fetchWithResponses([COUNT_RESPONSE]);
  store.dispatch(reportConnectivity(false));
  await fetchWithResponses([createNetworkError()]);

  jest.advanceTimersByTime(2000);

  expect(selectDueTags(store.getState())).toEqual([]);
});
