/** Replaces the global WebSocket. Returns the sockets, to which each new one is appended. */
export function installFakeWebSocket() {
  const sockets = [];

  class FakeWebSocket {
    sentMessages = [];
    isClosed = false;

    constructor(public url: string) {
      sockets.push(this);
    }

    send(data: string) {
      this.sentMessages.push(JSON.parse(data));
    }

    close() {
      this.isClosed = true;
    }

    emitReady() {
      this.onopen?.();
      this.emitMessage({ type: "ready" });
    }

    emitMessage(message: object) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }

    emitClose(code: number) {
      this.isClosed = true;
      this.onclose?.({ code });
    }
  }

  global.WebSocket = FakeWebSocket;
  return sockets;
}
