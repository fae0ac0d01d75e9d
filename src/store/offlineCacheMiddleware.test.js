import { createFakeServices } from '../../dev/fakes';
import { createTestStore } from '../../dev/testing/createTestStore';
import {
  createClubSummary,
  createMatchSummary,
  createPage,
  createPlace,
} from '../../dev/testing/factories';
import { mockRoute } from '../../dev/testing/mockServer';
import { api } from '../services/api';

const DEVICE_POSITION = { lat: 18.51234, lng: 73.81234 };
const clubPage = createPage([createClubSummary()]);

let services;
let store;

beforeEach(async () => {
  services = createFakeServices();
  store = await createTestStore(services);
  mockRoute('GET /leaderboards/clubs', clubPage);
});

function callEndpoint(endpoint, args) {
  return store.dispatch(endpoint.initiate(args));
}

function listStoredResponses() {
  return Object.values(store.getState().offlineCache.entries).map(entry => entry.response);
}

it('stores a response without the device location', async () => {
  await callEndpoint(api.endpoints.getClubLeaderboard, DEVICE_POSITION);

  expect(listStoredResponses()).toEqual([clubPage]);
  expect(JSON.stringify(store.getState().offlineCache)).not.toMatch(/18\.51|73\.81/);
});

it('serves a stored response offline after the device has moved', async () => {
  await callEndpoint(api.endpoints.getClubLeaderboard, DEVICE_POSITION);
  services.connectivity.setOnline(false);

  const { data } = await callEndpoint(api.endpoints.getClubLeaderboard, { lat: 18.6, lng: 73.9 });

  expect(data).toEqual(clubPage);
});

it('does not serve a response stored for other arguments', async () => {
  await callEndpoint(api.endpoints.getClubLeaderboard, { scope: 'city' });
  services.connectivity.setOnline(false);

  const { data } = await callEndpoint(api.endpoints.getClubLeaderboard, { scope: 'india' });

  expect(data).toBeUndefined();
});

it('does not store the localities near the device', async () => {
  mockRoute('GET /places/*', createPage([createPlace()]));

  await callEndpoint(api.endpoints.listNearestLocalities, DEVICE_POSITION).unwrap();

  expect(listStoredResponses()).toEqual([]);
});

it.each([
  ['scheduled', true],
  ['completed', false],
])('stores a list with a %s match with isEssential=%s', async (status, isEssential) => {
  mockRoute('GET /me/matches', createPage([{ match: createMatchSummary({ status }) }]));

  await callEndpoint(api.endpoints.listUserMatches, {});

  expect(Object.values(store.getState().offlineCache.entries)).toMatchObject([{ isEssential }]);
});
