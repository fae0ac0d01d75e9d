/** Returns a WebSocket class whose instances open without a network. */
export function createFakeWebSocket() {
  return class FakeWebSocket extends EventTarget {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSING = 2;
    static CLOSED = 3;
    static instances = [];

    readyState = FakeWebSocket.CONNECTING;
    sentMessages = [];

    constructor(url) {
      super();
      this.url = url;
      FakeWebSocket.instances.push(this);
      Promise.resolve().then(() => {
        this.readyState = FakeWebSocket.OPEN;
        this.dispatchEvent(new Event('open'));
      });
    }

    send(data) {
      this.sentMessages.push(JSON.parse(data));
    }

    close(code) {
      this.readyState = FakeWebSocket.CLOSED;
      this.dispatchEvent(Object.assign(new Event('close'), { code }));
    }

    receiveMessage(message) {
      this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
    }
  };
}
