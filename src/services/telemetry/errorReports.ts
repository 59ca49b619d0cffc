import type { ErrorReport } from "../data/generatedApi";

const MAX_FRAME_COUNT = 20;
const FRAME_PREFIX = "    at ";
export const FATAL_ERROR_TIMEOUT_MS = 1000;

/** Returns the type and stack frames of `error`. Its message is omitted: it can quote user text. */
export function buildErrorReport(error: unknown): ErrorReport {
  if (!(error instanceof Error)) {
    return { errorType: "Error", stack: "" };
  }
  const frames = (error.stack ?? "")
    // A line of the message could otherwise pass as a frame.
    .replace(error.message, "")
    .split("\n")
    .filter((line) => line.startsWith(FRAME_PREFIX));
  return {
    errorType: error.name,
    stack: frames.slice(0, MAX_FRAME_COUNT).join("\n"),
  };
}

/**
 * Calls `listener` for each uncaught error, and returns the unsubscriber. React Native's handler
 * ends the process on a fatal error, so it runs once `listener` has settled or timed out.
 */
export function subscribeToUncaughtErrors(
  listener: (error: unknown) => Promise<void>,
): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeout = new Promise<void>((resolve) =>
      setTimeout(resolve, FATAL_ERROR_TIMEOUT_MS),
    );
    Promise.race([listener(error), timeout]).finally(() =>
      previousHandler(error, isFatal),
    );
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
