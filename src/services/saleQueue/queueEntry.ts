import type { CardResult } from "../../types/dependencies";
import type { Currency } from "../../utils/money";
import type { CreateSaleRequest } from "../data/generatedApi";

// These types are a storage format. See FORMAT_VERSION in queueStorage.ts before changing them.
export type BaseEntry = Currency & {
  clientRef: string;
  receiptToken: string;
  /** The replay order. Unlike `soldAt`, it increases even if the clock is set back. */
  sequence: number;
  soldAt: string;
  sellerId: string;
  sellerName: string;
  huntId: string;
  huntName: string;
  timezone: string;
  quantity: number;
  unitPriceCents: number;
  /** Why the server could not store a replay. */
  refusalMessage: string | null;
  /** The entry must never be sent again, and only awaits its removal from storage. */
  isObsolete: boolean;
};

export type CashEntry = BaseEntry & { method: "cash"; tenderedCents: number };

export type CardEntry = BaseEntry & {
  method: "card";
  /** Null until the server has confirmed the reservation. */
  saleId: string | null;
  /** Null until the reader has finished. */
  result: CardResult | null;
};

export type QueueEntry = CashEntry | CardEntry;

type EntryStatus = "unsent" | "interrupted" | "refused" | "obsolete";

/** Returns the status of an entry whose checkout is no longer running. */
export function getEntryStatus(entry: QueueEntry): EntryStatus {
  const isCard = entry.method === "card";
  // Without a reservation the reader never started, so no money was taken.
  if (entry.isObsolete || (isCard && entry.saleId === null)) {
    return "obsolete";
  }
  if (isCard && entry.result === null) {
    return "interrupted";
  }
  return entry.refusalMessage === null ? "unsent" : "refused";
}

export function isEntryPaid(entry: QueueEntry): boolean {
  return entry.method === "cash" || entry.result?.outcome === "paid";
}

export function getAmountCents(entry: BaseEntry): number {
  return entry.unitPriceCents * entry.quantity;
}

export function buildSaleRequest(entry: QueueEntry): CreateSaleRequest {
  return {
    clientRef: entry.clientRef,
    receiptToken: entry.receiptToken,
    huntId: entry.huntId,
    quantity: entry.quantity,
    unitPriceCents: entry.unitPriceCents,
    method: entry.method,
    ...(entry.method === "cash" && {
      tenderedCents: entry.tenderedCents,
      sellerId: entry.sellerId,
    }),
  };
}
