type Poller = { start: () => void; stop: () => void };

/** Once started, calls `poll` at once and every `intervalMs`, unless the last call is pending. */
export function createPoller(
  intervalMs: number,
  poll: () => Promise<void>,
): Poller {
  let timer: ReturnType<typeof setInterval> | undefined;
  let isPending = false;

  async function pollUnlessPending(): Promise<void> {
    if (!isPending) {
      isPending = true;
      await poll();
      isPending = false;
    }
  }

  return {
    start() {
      if (timer === undefined) {
        timer = setInterval(pollUnlessPending, intervalMs);
        pollUnlessPending();
      }
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
