const ReadyState = { CONNECTING: 0, OPEN: 1, CLOSED: 3 };

/** Returns a WebSocket class whose instances open without a network. */
export function createFakeWebSocket() {
  return class FakeWebSocket extends EventTarget {
    static instances = [];

    readyState = ReadyState.CONNECTING;
    sentMessages = [];

    constructor(url) {
      super();
      this.url = url;
      FakeWebSocket.instances.push(this);
      Promise.resolve().then(() => {
        this.readyState = ReadyState.OPEN;
        this.dispatchEvent(new Event('open'));
      });
    }

    send(data) {
      this.sentMessages.push(JSON.parse(data));
    }

    close(code) {
      this.readyState = ReadyState.CLOSED;
      this.dispatchEvent(Object.assign(new Event('close'), { code }));
    }

    receiveMessage(message) {
      this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
    }
  };
}
