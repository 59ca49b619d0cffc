import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { subscribeToUncaughtErrors } from "../services/telemetry/errorReports";
import {
  createTelemetryClient,
  type TelemetryClient,
} from "../services/telemetry/telemetryClient";
import type { AppDependencies } from "../types/dependencies";

export const BATCH_INTERVAL_MS = 60_000;

/** Records uncaught errors, and sends a batch periodically and when the app enters the background. */
export function useTelemetry(dependencies: AppDependencies): TelemetryClient {
  const [client] = useState(() => createTelemetryClient(dependencies));

  useEffect(() => subscribeToUncaughtErrors(client.recordError), [client]);

  useEffect(() => {
    const timer = setInterval(client.sendBatch, BATCH_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") {
        client.sendBatch();
      }
    });
    // Reports the previous launch's crash at once, since it may recur before the first interval.
    client.sendBatch();
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [client]);

  return client;
}
