/**
 * Makes the global `fetch` fail while the fake `connectivity` is offline, since the app treats a
 * successful request as proof of a connection. Returns the function that restores `fetch`.
 */
export function blockFetchWhileOffline(connectivity) {
  const originalFetch = globalThis.fetch;
  const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));
  const unsubscribe = connectivity.subscribe(isOnline => {
    globalThis.fetch = isOnline ? originalFetch : rejectRequest;
  });

  return () => {
    unsubscribe();
    globalThis.fetch = originalFetch;
  };
}
