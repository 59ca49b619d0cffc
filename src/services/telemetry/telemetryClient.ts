import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import type { AppDependencies } from "../../types/dependencies";
import { convertToApiError, isRefusal } from "../data/apiError";
import type {
  AppPlatform,
  ErrorReport,
  TelemetryBatchRequest,
} from "../data/generatedApi";
import { createHttpClient } from "../data/httpClient";
import { buildErrorReport } from "./errorReports";

/** Buffers anonymous usage and diagnostics. No method throws or rejects. */
export type TelemetryClient = {
  recordScreenView: (screenName: string) => void;
  /** Resolves once the report is stored, so that it survives a crash. */
  recordError: (error: unknown) => Promise<void>;
  sendBatch: () => Promise<void>;
};

// The server's limits for one batch. Events above them are dropped.
export const MAX_SCREEN_VIEW_COUNT = 200;
export const MAX_ERROR_COUNT = 10;

const ERRORS_STORAGE_KEY = "telemetryErrors";

function ignoreEvent(): void {}

export function createTelemetryClient({
  apiUrl,
  appVersion,
  tokenStorage,
}: AppDependencies): TelemetryClient {
  // A failure on the store's HTTP client would put the whole app in its offline state.
  const httpClient = createHttpClient({
    apiUrl,
    tokenStorage,
    onReachabilityChange: ignoreEvent,
    onAccessLost: ignoreEvent,
  });
  const platform = Platform.select<AppPlatform>({
    ios: "ios",
    android: "android",
    default: "other",
  });
  const screenViews: string[] = [];
  const errors: ErrorReport[] = [];
  const restoration = restoreErrors();
  let isSending = false;

  function bufferErrors(reports: ErrorReport[]): void {
    errors.push(...reports.slice(0, MAX_ERROR_COUNT - errors.length));
  }

  function storeErrors(): Promise<void> {
    return AsyncStorage.setItem(
      ERRORS_STORAGE_KEY,
      JSON.stringify(errors),
    ).catch(ignoreEvent);
  }

  /** Buffers the reports that the previous launch did not send. */
  function restoreErrors(): Promise<void> {
    return AsyncStorage.getItem(ERRORS_STORAGE_KEY)
      .then((json) => bufferErrors(JSON.parse(json ?? "[]")))
      .catch(ignoreEvent);
  }

  function recordScreenView(screenName: string): void {
    if (screenViews.length < MAX_SCREEN_VIEW_COUNT) {
      screenViews.push(screenName);
    }
  }

  async function recordError(error: unknown): Promise<void> {
    await restoration;
    bufferErrors([buildErrorReport(error)]);
    await storeErrors();
  }

  async function sendBatch(): Promise<void> {
    await restoration;
    if (isSending || screenViews.length + errors.length === 0) {
      return;
    }
    const body = {
      appVersion,
      platform,
      screenViews: [...screenViews],
      errors: [...errors],
    } satisfies TelemetryBatchRequest;
    isSending = true;
    const shouldRetry = await httpClient
      .sendRequest({
        url: "/telemetry",
        method: "POST",
        body,
        isAnonymous: true,
      })
      .then(
        () => false,
        (error) => !isRefusal(convertToApiError(error)),
      );
    isSending = false;
    if (!shouldRetry) {
      // Events that were recorded during the request stay buffered.
      screenViews.splice(0, body.screenViews.length);
      errors.splice(0, body.errors.length);
      await storeErrors();
    }
  }

  return { recordScreenView, recordError, sendBatch };
}
