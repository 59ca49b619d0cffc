import { useConnectionTracking } from "./useConnectionTracking";
import { useProfileSync } from "./useProfileSync";

/** Runs the hooks that last as long as the app. */
export default function BackgroundTasks() {
  useConnectionTracking();
  useProfileSync();
  return null;
}
