import { once } from 'node:events';

import { WebSocketServer } from 'ws';

import { createReadyEvent } from './realtimeEvents';

const HOST = '127.0.0.1';
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Starts a plain WebSocket server with the protocol of `/realtime`. It accepts only `validToken`. */
export async function startRealtimeServer({ validToken }) {
  const server = new WebSocketServer({ host: HOST, port: 0 });
  const requestUrls = [];

  function handleMessage(socket, message) {
    if (message.type === 'ping') {
      socket.send(JSON.stringify({ type: 'pong', refId: null }));
    } else if (message.token === validToken) {
      socket.send(JSON.stringify(createReadyEvent()));
    } else {
      socket.close(UNAUTHENTICATED_CLOSE_CODE);
    }
  }

  function dropConnections() {
    server.clients.forEach(socket => socket.terminate());
  }

  server.on('connection', (socket, request) => {
    requestUrls.push(request.url);
    socket.on('message', data => handleMessage(socket, JSON.parse(data)));
  });
  await once(server, 'listening');

  return {
    url: `ws://${HOST}:${server.address().port}/realtime`,
    requestUrls,
    sendEvent: event => server.clients.forEach(socket => socket.send(JSON.stringify(event))),
    dropConnections,
    async close() {
      dropConnections();
      server.close();
      await once(server, 'close');
    },
  };
}
