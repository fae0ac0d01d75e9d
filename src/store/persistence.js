import { createReducer } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer } from 'redux-remember';

import { API_SCHEMA_HASH } from '../services/api';
import { preferencesSlice } from './preferencesSlice';

// Increase it when a form's values or a route's params change shape. A change to the shape of
// `session` or `preferences` also needs a conversion in `migrateState`.
const STORAGE_VERSION = 1;

// The offline cache is serialized once for a burst of responses.
const PERSIST_DEBOUNCE_MS = 50;

const TOKEN_STORAGE_KEY = 'token';
const PERSISTED_KEYS = [
  TOKEN_STORAGE_KEY,
  'storageVersion',
  'session',
  'preferences',
  'pendingRoute',
  'drafts',
  'offlineCache',
];

function createStorageDriver({ tokenStorage, keyValueStorage }) {
  const saveToken = token => (token ? tokenStorage.setToken(token) : tokenStorage.clearToken());
  const readValue = key =>
    key === TOKEN_STORAGE_KEY ? tokenStorage.getToken() : keyValueStorage.getItem(key);

  return {
    // redux-remember discards every key when one read fails, so an unreadable value is a miss.
    getItem: key => readValue(key).catch(() => null),
    setItem: (key, value) =>
      key === TOKEN_STORAGE_KEY ? saveToken(value) : keyValueStorage.setItem(key, value),
  };
}

function serializeValue(value, key) {
  return key === TOKEN_STORAGE_KEY ? value : JSON.stringify(value);
}

function parseValue(text, key) {
  try {
    return key === TOKEN_STORAGE_KEY ? text : JSON.parse(text);
  } catch {
    return undefined;
  }
}

// A key that is left undefined starts from its slice's initial state.
function migrateState(storedState) {
  const { storageVersion, token, session, preferences, offlineCache } = storedState;
  const { drafts, pendingRoute } = storageVersion === STORAGE_VERSION ? storedState : {};
  const deviceState = {
    pendingRoute,
    preferences: { ...preferencesSlice.getInitialState(), ...preferences },
  };
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  if (!token || !session?.user) {
    return deviceState;
  }
  const isCacheCurrent = offlineCache?.schemaHash === API_SCHEMA_HASH;
  return { ...deviceState, token, session, drafts, ...(isCacheCurrent && { offlineCache }) };
}

export function createPersistenceEnhancer(services) {
  return rememberEnhancer(createStorageDriver(services), PERSISTED_KEYS, {
    prefix: '',
    persistDebounce: PERSIST_DEBOUNCE_MS,
    serialize: serializeValue,
    unserialize: parseValue,
    migrate: migrateState,
  });
}

/** Unlike redux-remember's `rememberReducer`, it keeps the state that changed before rehydration. */
export function createRehydratingReducer(reducer) {
  return (state, action) =>
    reducer(action.type === REMEMBER_REHYDRATED ? { ...state, ...action.payload } : state, action);
}

export const storageVersionReducer = () => STORAGE_VERSION;

export const isRehydratedReducer = createReducer(false, builder =>
  builder.addCase(REMEMBER_REHYDRATED, () => true),
);

export const selectIsRehydrated = state => state.isRehydrated;
