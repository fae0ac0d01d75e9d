import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.test';

it("probes the API's health route", () => {
  createConnectivity(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health`, reachabilityMethod: 'GET' }),
  );
});

it('counts a server error as connectivity', async () => {
  createConnectivity(API_URL);
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status: 502 })).toBe(true);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline=%s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity(API_URL).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
