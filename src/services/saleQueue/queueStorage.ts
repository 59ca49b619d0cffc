import AsyncStorage from "@react-native-async-storage/async-storage";
import type { BaseEntry, QueueEntry } from "./queueEntry";

const KEY_PREFIX = "saleQueue:";

// A phone can be updated with sales still queued, so a new format must keep reading this one.
const FORMAT_VERSION = 1;

const FIELD_TYPES = {
  clientRef: "string",
  receiptToken: "string",
  sequence: "number",
  soldAt: "string",
  sellerId: "string",
  sellerName: "string",
  huntId: "string",
  huntName: "string",
  timezone: "string",
  currency: "string",
  currencyDecimals: "number",
  quantity: "number",
  unitPriceCents: "number",
  isObsolete: "boolean",
} satisfies Record<Exclude<keyof BaseEntry, "refusalMessage">, string>;

export type StoredQueue = {
  entries: QueueEntry[];
  hasUnreadableEntries: boolean;
};

export function writeStoredEntry(entry: QueueEntry): Promise<void> {
  return AsyncStorage.setItem(
    KEY_PREFIX + entry.clientRef,
    JSON.stringify({ version: FORMAT_VERSION, entry }),
  );
}

export function removeStoredEntry(clientRef: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + clientRef);
}

/** Resolves to null if `key` has been removed since it was listed. */
async function readStoredEntry(key: string): Promise<QueueEntry | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) {
    return null;
  }
  const { version, entry } = JSON.parse(text);
  const isValid =
    version === FORMAT_VERSION &&
    Object.entries(FIELD_TYPES).every(
      ([field, type]) => typeof entry[field] === type,
    );
  if (!isValid) {
    throw new Error(`${key} is not an entry of format ${FORMAT_VERSION}`);
  }
  return entry;
}

/** Reads each entry that is not loaded yet. An unreadable one is reported and left in storage. */
export async function readStoredQueue(
  isLoaded: (clientRef: string) => boolean,
): Promise<StoredQueue> {
  const keys = await AsyncStorage.getAllKeys().catch(() => null);
  if (keys === null) {
    return { entries: [], hasUnreadableEntries: true };
  }
  const results = await Promise.allSettled(
    keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .filter((key) => !isLoaded(key.slice(KEY_PREFIX.length)))
      .map(readStoredEntry),
  );
  return {
    entries: results.flatMap((result) =>
      result.status === "fulfilled" && result.value ? [result.value] : [],
    ),
    hasUnreadableEntries: results.some(({ status }) => status === "rejected"),
  };
}
