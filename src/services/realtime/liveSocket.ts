import type { AuthenticateMessage, LiveMessage } from "../data/generatedApi";

export type LiveSocket = {
  /** Closes the socket without calling `onClose`. */
  close: () => void;
};

type Options = {
  url: string;
  accessToken: string;
  onMessage: (message: LiveMessage) => void;
  /** `code` is undefined after a timeout. */
  onClose: (code?: number) => void;
};

const READY_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 15 s. A phone reports a dead socket minutes late, or never.
const HEARTBEAT_TIMEOUT_MS = 20_000;

/** Opens and authenticates one connection, and closes it if the server stops sending. */
export function openLiveSocket({
  url,
  accessToken,
  onMessage,
  onClose,
}: Options): LiveSocket {
  const socket = new WebSocket(url);
  let watchdogTimer = setTimeout(handleClose, READY_TIMEOUT_MS);

  function close(): void {
    clearTimeout(watchdogTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleClose(code?: number): void {
    close();
    onClose(code);
  }

  socket.onopen = () => {
    const message: AuthenticateMessage = { type: "authenticate", accessToken };
    socket.send(JSON.stringify(message));
  };
  socket.onmessage = ({ data }) => {
    clearTimeout(watchdogTimer);
    watchdogTimer = setTimeout(handleClose, HEARTBEAT_TIMEOUT_MS);
    onMessage(JSON.parse(data));
  };
  socket.onclose = ({ code }) => handleClose(code);

  return { close };
}
