export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

/** Detects a connection that is open but no longer carries messages. */
export function createHeartbeat({ sendPing, onTimeout }) {
  let timeoutId;

  function cancelTimer() {
    clearTimeout(timeoutId);
  }

  function expectResponse() {
    cancelTimer();
    timeoutId = setTimeout(onTimeout, RESPONSE_TIMEOUT_MS);
  }

  function schedulePing() {
    cancelTimer();
    timeoutId = setTimeout(() => {
      sendPing();
      expectResponse();
    }, PING_INTERVAL_MS);
  }

  return { expectResponse, schedulePing, cancelTimer };
}
