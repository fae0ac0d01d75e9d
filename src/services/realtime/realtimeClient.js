import ReconnectingWebSocket from 'partysocket/ws';

import { REQUEST_TIMEOUT_MS } from '../../config';
import { EventType } from '../api';
import { createHeartbeat } from './heartbeat';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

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
 * Keeps an authenticated socket open until `close`. Events sent while it was disconnected are
 * lost, so `onEvent` receives a resync event after each reconnection.
 *
 * @param {object} options
 * @param {(event: import('../api/generated/types').RealtimeEvent) => void} options.onEvent
 * @param {() => void} options.onTokenRejected The client does not reconnect by itself after this.
 */
export function createRealtimeClient({ url, WebSocket, token, onEvent, onTokenRejected }) {
  const heartbeat = createHeartbeat({
    sendPing: () => sendMessage({ type: 'ping' }),
    onTimeout: reconnect,
  });
  let hasDisconnected = false;
  let socket = openSocket();

  function openSocket() {
    return Object.assign(createSocket(url, WebSocket), {
      onopen: handleOpen,
      onmessage: handleMessage,
      onclose: handleClose,
    });
  }

  function sendMessage(message) {
    socket.send(JSON.stringify(message));
  }

  function handleOpen() {
    sendMessage({ type: 'authenticate', token });
    heartbeat.expectResponse();
  }

  function handleMessage({ data }) {
    heartbeat.schedulePing();
    const event = JSON.parse(data);
    const isReconnection = event.type === EventType.READY && hasDisconnected;
    onEvent(isReconnection ? { ...event, type: EventType.RESYNC } : event);
  }

  function handleClose({ code }) {
    hasDisconnected = true;
    heartbeat.cancelTimer();
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      onTokenRejected();
    }
  }

  // The socket's own reconnect() does not interrupt a backoff delay.
  function reconnect() {
    socket.close();
    socket = openSocket();
  }

  return { reconnect, close: () => socket.close() };
}
