import { act, waitFor } from '@testing-library/react-native';

export function createReadyEvent(overrides) {
  return { type: 'ready', refId: null, idleMs: 3_600_000, ...overrides };
}

/** Returns the newest fake socket once the app has sent its token on it. */
export async function waitForSocket({ WebSocket }) {
  await waitFor(() => expect(WebSocket.instances.at(-1).sentMessages).not.toEqual([]));
  return WebSocket.instances.at(-1);
}

export async function receiveEvent(services, event) {
  const socket = await waitForSocket(services);
  await act(() => socket.receiveMessage(event));
}
