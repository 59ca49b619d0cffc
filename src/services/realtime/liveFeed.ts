import type { Tokens } from "../../types/dependencies";
import type { TokenManager } from "../auth/tokenManager";
import type { LiveMessage } from "../data/generatedApi";
import { createBatcher } from "./batcher";
import { openLiveSocket, type LiveSocket } from "./liveSocket";
import { createPoller } from "./poller";

export type LiveFeed = {
  /** Reconnects now if the feed is waiting to reconnect. */
  skipBackoff: () => void;
  stop: () => void;
};

type Options = {
  url: string;
  tokenManager: TokenManager;
  /** Loads every participant with a request that starts after the call. Resolves to its success. */
  fetchSnapshot: () => Promise<boolean>;
  /** `isSynchronized` is true if the last snapshot and the messages since hold every change. */
  onBatch: (messages: LiveMessage[], isSynchronized: boolean) => void;
  onPollingChange: (isPolling: boolean) => void;
};

type Connection = {
  socket: LiveSocket;
  status: "connecting" | "ready" | "synchronized";
};

const INVALID_TOKEN_CLOSE_CODE = 4401;
// The store notifies its subscribers on the next frame, so a message waits under 50 ms in all.
const BATCH_DELAY_MS = 30;
const POLLING_INTERVAL_MS = 5000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** The jitter spreads the reconnections that follow a server restart. */
function getBackoffMs(failureCount: number): number {
  const limit = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  return limit * (1 - Math.random() / 2);
}

/** Follows one hunt through its socket, and by polling while the socket is down, until stopped. */
export function startLiveFeed({
  url,
  tokenManager,
  fetchSnapshot,
  onBatch,
  onPollingChange,
}: Options): LiveFeed {
  let connection: Connection | undefined;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;
  const poller = createPoller(POLLING_INTERVAL_MS, loadSnapshot);
  const batcher = createBatcher<LiveMessage>(BATCH_DELAY_MS, (messages) =>
    onBatch(messages, connection?.status === "synchronized"),
  );

  function startPolling(): void {
    onPollingChange(true);
    poller.start();
  }

  async function loadSnapshot(): Promise<void> {
    // The server replays nothing, so only a snapshot requested after "ready" leaves no gap.
    const readyConnection = connection?.status === "ready" && connection;
    const isLoaded = await fetchSnapshot();
    if (readyConnection !== connection) {
      return;
    }
    if (isLoaded) {
      connection.status = "synchronized";
      poller.stop();
      onPollingChange(false);
    } else if (connection.status === "ready") {
      startPolling();
    }
  }

  /** Also handles close codes 4403 and 4404: the first poll gets the same refusal over HTTP. */
  function handleFailure(): void {
    startPolling();
    backoffTimer = setTimeout(openConnection, getBackoffMs(failureCount));
    failureCount += 1;
  }

  function handleMessage(message: LiveMessage): void {
    if (message.type === "ready" && connection) {
      connection.status = "ready";
      loadSnapshot();
    } else if (message.type === "heartbeat") {
      // A connection that closes before its first heartbeat keeps increasing the backoff.
      failureCount = 0;
    }
    batcher.add(message);
  }

  /** Refreshes `rejectedTokens` first, if given. */
  async function openConnection(rejectedTokens?: Tokens): Promise<void> {
    backoffTimer = undefined;
    const tokenRequest = rejectedTokens
      ? tokenManager.refreshTokens(rejectedTokens)
      : tokenManager.getTokens();
    const tokens = await tokenRequest.catch(() => undefined);
    if (isStopped) {
      return;
    }
    if (!tokens) {
      handleFailure();
      return;
    }

    function handleClose(code?: number): void {
      const isRenewalFailure =
        rejectedTokens !== undefined && connection?.status === "connecting";
      connection = undefined;
      if (code === INVALID_TOKEN_CLOSE_CODE && !isRenewalFailure) {
        openConnection(tokens);
      } else {
        handleFailure();
      }
    }

    const socket = openLiveSocket({
      url,
      accessToken: tokens.accessToken,
      onMessage: handleMessage,
      onClose: handleClose,
    });
    connection = { socket, status: "connecting" };
  }

  openConnection();

  return {
    skipBackoff() {
      if (backoffTimer !== undefined) {
        clearTimeout(backoffTimer);
        openConnection();
      }
    },
    stop() {
      isStopped = true;
      connection?.socket.close();
      connection = undefined;
      clearTimeout(backoffTimer);
      poller.stop();
      batcher.cancel();
    },
  };
}
