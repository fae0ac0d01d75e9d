import { createFakeServices } from '../../dev/fakes';
import { createTestStore } from '../../dev/testing/createTestStore';
import { createNetworkError, mockRoute } from '../../dev/testing/mockServer';
import { api } from '../services/api';
import { reportConnectivity, selectIsOffline } from './connectivitySlice';
import { readDeviceLocation } from './deviceLocationSlice';

let store;

beforeEach(async () => {
  store = await createTestStore(createFakeServices());
});

function completeRequest(response) {
  mockRoute('GET /health', response);
  return store.dispatch(api.endpoints.checkHealth.initiate());
}

it('is offline when the device reports so', () => {
  store.dispatch(reportConnectivity(false));

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('is online while requests succeed despite an offline report', async () => {
  store.dispatch(reportConnectivity(false));

  await completeRequest({});

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('returns to the offline report once a connection fails', async () => {
  store.dispatch(reportConnectivity(false));
  await completeRequest({});

  await completeRequest(createNetworkError());

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('ignores the success of a request that started before the offline report', async () => {
  await completeRequest(() => {
    store.dispatch(reportConnectivity(false));
    return {};
  });

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('stays online when a connection fails on a connected device', async () => {
  await completeRequest(createNetworkError());

  expect(selectIsOffline(store.getState())).toBe(false);
});

it('ignores the success of a thunk that is not a request', async () => {
  store.dispatch(reportConnectivity(false));

  await store.dispatch(readDeviceLocation(createFakeServices().location));

  expect(selectIsOffline(store.getState())).toBe(true);
});
