import { waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { createFakeWebSocket } from '../../../dev/fakes/webSocket';
import { createReadyEvent } from '../../../dev/testing/realtimeEvents';
import { startRealtimeServer } from '../../../dev/testing/realtimeServer';
import { PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './heartbeat';
import { createRealtimeClient } from './realtimeClient';

const TOKEN = 'valid-token';
const ABNORMAL_CLOSE_CODE = 1006;

const onEvent = jest.fn();
const onTokenRejected = jest.fn();
let client;

function connectClient(options) {
  client = createRealtimeClient({ token: TOKEN, onEvent, onTokenRejected, ...options });
}

function waitForEvent(type) {
  return waitFor(() => expect(onEvent).toHaveBeenCalledWith(expect.objectContaining({ type })));
}

afterEach(() => jest.clearAllMocks());

describe('against a WebSocket server', () => {
  let server;

  beforeEach(async () => {
    server = await startRealtimeServer({ validToken: TOKEN });
  });
  afterEach(() => {
    client.close();
    return server.close();
  });

  it('authenticates without putting the token in the URL', async () => {
    connectClient({ url: server.url, WebSocket });

    await waitForEvent('ready');
    expect(server.requestUrls).toEqual(['/realtime']);
  });

  it('passes on an event', async () => {
    const event = { type: 'match_changed', refId: 'match-1' };
    connectClient({ url: server.url, WebSocket });
    await waitForEvent('ready');

    server.sendEvent(event);

    await waitFor(() => expect(onEvent).toHaveBeenLastCalledWith(event));
  });

  it('reconnects after a drop and reports a resync', async () => {
    connectClient({ url: server.url, WebSocket });
    await waitForEvent('ready');

    server.dropConnections();

    await waitForEvent('resync');
    expect(server.requestUrls).toHaveLength(2);
  });

  it('reports a rejected token', async () => {
    connectClient({ url: server.url, WebSocket, token: 'revoked-token' });

    await waitFor(() => expect(onTokenRejected).toHaveBeenCalledTimes(1));
  });
});

describe('with fake timers', () => {
  let sockets;

  beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const FakeWebSocket = createFakeWebSocket();
    sockets = FakeWebSocket.instances;
    connectClient({ url: 'ws://localhost/realtime', WebSocket: FakeWebSocket });
    await jest.advanceTimersByTimeAsync(0);
    sockets[0].receiveMessage(createReadyEvent());
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it.each([
    [1999, 'resync'],
    [2001, 'ready'],
  ])('reports a connection after 2 s with idleMs=%d as %s', async (idleMs, expectedType) => {
    await jest.advanceTimersByTimeAsync(2000);

    sockets[0].receiveMessage(createReadyEvent({ idleMs }));

    expect(onEvent.mock.lastCall).toMatchObject([{ type: expectedType }]);
  });

  it('sends a ping on an idle connection', async () => {
    await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);

    expect(sockets[0].sentMessages).toContainEqual({ type: 'ping' });
  });

  it('keeps a connection that answers the ping', async () => {
    await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);

    sockets[0].receiveMessage({ type: 'pong', refId: null });

    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + 1);
    expect(sockets).toHaveLength(1);
  });

  it('replaces a connection that does not answer the ping', async () => {
    await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1);

    expect(sockets).toHaveLength(2);
  });

  it('doubles the delay after a second failure', async () => {
    sockets[0].close(ABNORMAL_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(1000);

    sockets[1].close(ABNORMAL_CLOSE_CODE);

    await jest.advanceTimersByTimeAsync(1999);
    expect(sockets).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(1);
    expect(sockets).toHaveLength(3);
  });

  it('does not reconnect with a rejected token', async () => {
    sockets[0].close(4401);

    await jest.runAllTimersAsync();
    expect(sockets).toHaveLength(1);
  });

  it('does not reconnect when closed during a backoff delay', async () => {
    sockets[0].close(ABNORMAL_CLOSE_CODE);

    client.close();

    await jest.runAllTimersAsync();
    expect(sockets).toHaveLength(1);
  });
});
