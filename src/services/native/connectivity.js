import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any response proves connectivity. A server error is reported by the request that gets it.
    reachabilityTest: async () => true,
  });

  return {
    /** Calls `listener` with `isOnline` now and on each change. An unknown state is online. */
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
