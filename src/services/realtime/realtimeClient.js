import ReconnectingWebSocket from 'partysocket/ws';

import { REQUEST_TIMEOUT_MS } from '../../config';
import { EventType } from '../api';
import { createHeartbeat } from './heartbeat';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 30_000;
const RESYNC_EVENT = { type: EventType.RESYNC, refId: null };

function createSocket(url, WebSocket) {
  return new ReconnectingWebSocket(url, undefined, {
    WebSocket,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    // The jitter spreads the reconnections that follow a server restart.
    minReconnectionDelay: MIN_RECONNECTION_DELAY_MS * (1 + Math.random()),
    maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
    reconnectionDelayGrowFactor: 2,
    shouldReconnectOnClose: ({ code }) => code !== UNAUTHENTICATED_CLOSE_CODE,
  });
}

/**
 * Keeps an authenticated socket open until `close`. Events published while it is not connected are
 * lost, so `onEvent` receives a resync event after each reconnection, and after the first
 * connection if an event was published since this call.
 *
 * @param {object} options
 * @param {(event: import('../api/generated/types').RealtimeEvent) => void} options.onEvent
 * @param {() => void} options.onTokenRejected The client does not reconnect by itself after this.
 */
export function createRealtimeClient({ url, WebSocket, token, onEvent, onTokenRejected }) {
  const createdAt = Date.now();
  const heartbeat = createHeartbeat({
    sendPing: () => sendMessage({ type: 'ping' }),
    onTimeout: () => socket.reconnect(),
  });
  const socket = Object.assign(createSocket(url, WebSocket), {
    onopen: handleOpen,
    onmessage: handleMessage,
    onclose: handleClose,
  });
  let hasDisconnected = false;

  function sendMessage(message) {
    socket.send(JSON.stringify(message));
  }

  function handleOpen() {
    sendMessage({ type: 'authenticate', token });
    heartbeat.expectResponse();
  }

  // `idleMs` is the time since the server last published an event for the user.
  function hasMissedEvents({ idleMs }) {
    return hasDisconnected || idleMs <= Date.now() - createdAt;
  }

  function handleMessage({ data }) {
    heartbeat.schedulePing();
    const event = JSON.parse(data);
    const needsResync = event.type === EventType.READY && hasMissedEvents(event);
    onEvent(needsResync ? RESYNC_EVENT : event);
  }

  function handleClose({ code }) {
    hasDisconnected = true;
    heartbeat.cancelTimer();
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      onTokenRejected();
    }
  }

  return { close: () => socket.close() };
}
