import { skipToken } from "@reduxjs/toolkit/query/react";
import {
  useGetSaleQuery,
  type SaleResponse,
} from "../../services/data/generatedApi";
import type { QueueEntry } from "../../services/saleQueue/queueEntry";
import { useAppSelector } from "../../store/hooks";
import { selectQueuedEntries } from "../../store/saleQueueSlice";

type Receipt = {
  /** Undefined once the seller has removed an entry that the server refused. */
  entry: QueueEntry | undefined;
  /** Undefined until the server has the sale. */
  sale: SaleResponse | undefined;
};

const CONFLICT_POLLING_INTERVAL_MS = 10_000;

/** Follows a sale from the queue to its codes, also through a conflict. */
export function useReceipt(clientRef: string): Receipt {
  const queuedEntry = useAppSelector((state) =>
    selectQueuedEntries(state).find((entry) => entry.clientRef === clientRef),
  );
  const receipt = useAppSelector(
    (state) => state.saleQueue.receipts[clientRef],
  );
  const { currentData: latestSale } = useGetSaleQuery(
    receipt?.sale.conflictReason ? { saleId: receipt.sale.id } : skipToken,
    {
      pollingInterval: CONFLICT_POLLING_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );
  return {
    entry: receipt?.entry ?? queuedEntry,
    sale: latestSale ?? receipt?.sale,
  };
}
