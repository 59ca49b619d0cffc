import {
  buildErrorReport,
  FATAL_ERROR_TIMEOUT_MS,
  subscribeToUncaughtErrors,
} from "../../../src/services/telemetry/errorReports";

const FRAME = "    at save (address at main.jsbundle:1:5120)";

function buildError(message, frames = [FRAME]) {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...frames].join("\n"),
  });
}

test.each([
  "No account for ana@example.com",
  "Bad clue: Meet Ana\n    at the fountain",
])("a report omits the message %j", (message) => {
  expect(buildErrorReport(buildError(message))).toEqual({
    errorType: "TypeError",
    stack: FRAME,
  });
});

test("a report omits a thrown value that is not an Error", () => {
  expect(buildErrorReport("ana@example.com")).toEqual({
    errorType: "Error",
    stack: "",
  });
});

test("a report has at most 20 frames", () => {
  const { stack } = buildErrorReport(buildError("", Array(50).fill(FRAME)));

  expect(stack.split("\n")).toHaveLength(20);
});

describe("subscribeToUncaughtErrors", () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  test.each([
    ["has settled", 100, 100],
    ["has timed out", 60_000, FATAL_ERROR_TIMEOUT_MS],
  ])(
    "calls the previous handler once the listener %s",
    async (_name, listenerDuration, expectedDelay) => {
      const previousHandler = jest.fn();
      const error = buildError("fatal");
      ErrorUtils.setGlobalHandler(previousHandler);
      subscribeToUncaughtErrors(
        () => new Promise((resolve) => setTimeout(resolve, listenerDuration)),
      );

      ErrorUtils.getGlobalHandler()(error, true);

      await jest.advanceTimersByTimeAsync(expectedDelay - 1);
      expect(previousHandler).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(previousHandler).toHaveBeenCalledWith(error, true);
    },
  );
});
