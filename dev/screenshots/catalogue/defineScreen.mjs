import { abortRequest, stallRequest } from '../requestHandlers.mjs';
import { disconnectNetwork } from '../steps.mjs';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

/** The states of a screen whose data has not arrived. */
export const QUERY_STATES = {
  loading: { handleRequest: stallRequest, isLoading: true },
  failed: { handleRequest: abortRequest, expectedText: 'Couldn’t load this' },
  'offline-uncached': { device: { isOnline: false }, expectedText: 'You’re offline' },
};

/** The connection drops after the screen has loaded. */
export const OFFLINE_STATE = { steps: [disconnectNetwork()], expectedText: 'Offline' };

/** Indapur, over 100 km from every seeded club. */
export const REMOTE_DEVICE = { location: { lat: 18.117, lng: 75.026 } };

export const SUSPENDED_STATE = { login: 'suspendedCaptain', expectedText: /suspended/ };

export function createTabRoute(screen) {
  return { route: 'MainTabs', getParams: () => ({ screen }) };
}

export function createNotFoundState(paramName) {
  return {
    getParams: () => ({ [paramName]: MISSING_ID }),
    canGoBack: true,
    expectedText: /isn’t available/,
  };
}

/** Returns one `ScreenState` per entry of `states`, with `defaults` for the omitted properties. */
export function defineScreen(screenName, defaults, states) {
  return Object.entries(states).map(([stateName, state]) => ({
    name: `${screenName}.${stateName}`,
    ...defaults,
    ...state,
  }));
}
