import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import { storeSession } from '../../dev/fakes/storeSession';
import { createTestStore } from '../../dev/testing/createTestStore';
import { createCurrentUser } from '../../dev/testing/factories';
import { selectCachedResponse } from './offlineCacheSlice';
import { selectPreferences } from './preferencesSlice';
import { endSession, selectCurrentUser, startSession } from './sessionSlice';

const session = { token: 'secret-token', user: createCurrentUser() };

let services;

beforeEach(() => {
  services = createFakeServices();
});

it('writes the token to the keychain only', async () => {
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
  const store = await createTestStore(services);

  store.dispatch(startSession(session));

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBe(session.token));
  expect(JSON.stringify(setItem.mock.calls)).not.toContain(session.token);
});

it('restores the session at launch', async () => {
  await storeSession(services, session);

  const store = await createTestStore(services);

  expect(selectCurrentUser(store.getState())).toEqual(session.user);
});

it('starts signed out when only the keychain survived a reinstall', async () => {
  await services.tokenStorage.setToken(session.token);

  const store = await createTestStore(services);

  expect(store.getState()).toMatchObject({ token: null, session: { user: null } });
});

it('removes the token and the user from storage on sign-out', async () => {
  await storeSession(services, session);
  const store = await createTestStore(services);

  store.dispatch(endSession());

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
  expect(await services.keyValueStorage.getItem('session')).not.toContain(session.user.phone);
});

it('keeps the session when the cache is not valid JSON', async () => {
  await storeSession(services, session);
  await services.keyValueStorage.setItem('offlineCache', '{"entries":');

  const store = await createTestStore(services);

  expect(selectCurrentUser(store.getState())).toEqual(session.user);
});

it('keeps the preferences when another value cannot be read', async () => {
  await services.keyValueStorage.setItem('preferences', '{"language":"hi"}');
  jest.spyOn(services.tokenStorage, 'getToken').mockRejectedValue(new Error('Read failed'));

  const store = await createTestStore(services);

  expect(selectPreferences(store.getState()).language).toBe('hi');
});

it('fills in preferences that the stored value lacks', async () => {
  await services.keyValueStorage.setItem('preferences', '{"appearance":"dark"}');

  const store = await createTestStore(services);

  expect(selectPreferences(store.getState())).toMatchObject({
    appearance: 'dark',
    discoverRadiusKm: 25,
  });
});

it('discards a cache written for another API schema', async () => {
  const offlineCache = { schemaHash: 'previous', entries: { key: { response: {} } } };
  await storeSession(services, session);
  await services.keyValueStorage.setItem('offlineCache', JSON.stringify(offlineCache));

  const store = await createTestStore(services);

  expect(selectCachedResponse(store.getState(), 'key')).toBeUndefined();
});

describe('storage versions', () => {
  const VERSION_1_VALUES = {
    storageVersion: 1,
    session: { user: session.user, signOutReason: null },
    preferences: { appearance: 'dark', language: 'hi', discoverRadiusKm: 10 },
    pendingRoute: { name: 'JoinClub', params: { code: 'K7MPQ4XD' } },
    drafts: { createClub: { json: '{"name":"Riverside XI"}', idempotencyKey: 'key-1' } },
  };

  async function launchWithValues(values) {
    await services.tokenStorage.setToken(session.token);
    for (const [key, value] of Object.entries(values)) {
      await services.keyValueStorage.setItem(key, JSON.stringify(value));
    }
    return createTestStore(services);
  }

  it('opens every value of version 1', async () => {
    const store = await launchWithValues(VERSION_1_VALUES);

    expect(store.getState()).toMatchObject(VERSION_1_VALUES);
  });

  it('keeps the session and the preferences of another version', async () => {
    const store = await launchWithValues({ ...VERSION_1_VALUES, storageVersion: 0 });

    expect(selectCurrentUser(store.getState())).toEqual(session.user);
    expect(selectPreferences(store.getState())).toMatchObject(VERSION_1_VALUES.preferences);
  });

  it('discards the drafts and the pending route of another version', async () => {
    const store = await launchWithValues({ ...VERSION_1_VALUES, storageVersion: 0 });

    expect(store.getState().drafts).toEqual({});
    expect(store.getState().pendingRoute).toBeNull();
  });
});
