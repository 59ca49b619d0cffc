import CardPaymentHost from "./CardPaymentHost";
import { useConnectionTracking } from "./useConnectionTracking";
import { useOnSaleHuntSync } from "./useOnSaleHuntSync";
import { useProfileSync } from "./useProfileSync";
import { useSaleQueueReplay } from "./useSaleQueueReplay";

/** Runs the work that lasts as long as the app. */
export default function BackgroundTasks() {
  useConnectionTracking();
  useProfileSync();
  useOnSaleHuntSync();
  useSaleQueueReplay();
  return <CardPaymentHost />;
}
