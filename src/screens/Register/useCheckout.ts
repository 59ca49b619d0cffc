import { useRef, useState } from "react";
import { v4 as createUuid } from "uuid";
import { useProfile } from "../../context/ProfileContext";
import type { OnSaleHunt } from "../../services/data/onSaleHunts";
import type { BaseEntry } from "../../services/saleQueue/queueEntry";
import {
  checkOutWithCard,
  checkOutWithCash,
} from "../../store/checkoutActions";
import { CARD_ERRORS } from "../../store/checkoutErrors";
import {
  useAppDispatch,
  useAppSelector,
  useServerClock,
} from "../../store/hooks";
import { selectQueuedEntries } from "../../store/saleQueueSlice";
import { requireValue } from "../../utils/assertions";
import { parseMoney } from "../../utils/money";
import type { SaleValues } from "./registerRules";

type Checkout = {
  /** Resolves to the `clientRef` of a sale that is paid. Rejects with the reason otherwise. */
  checkOut: (hunt: OnSaleHunt, values: SaleValues) => Promise<string>;
  /** The last checkout charged no card, and may succeed if it is repeated unchanged. */
  canRetryCard: boolean;
};

function isSameOrder(first: BaseEntry, second: BaseEntry): boolean {
  return (
    first.huntId === second.huntId &&
    first.quantity === second.quantity &&
    first.unitPriceCents === second.unitPriceCents
  );
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const seller = useProfile();
  const getServerTime = useServerClock();
  const lastSequence = useAppSelector(
    (state) => selectQueuedEntries(state).at(-1)?.sequence ?? 0,
  );
  const [canRetryCard, setCanRetryCard] = useState(false);
  // The server may hold this reservation. A retry repeats it, and so reserves no second set of tickets.
  const unconfirmedEntryRef = useRef<BaseEntry | null>(null);

  function buildEntry(hunt: OnSaleHunt, quantity: number): BaseEntry {
    return {
      clientRef: createUuid(),
      receiptToken: createUuid().replace(/-/g, ""),
      sequence: Math.max(Date.now(), lastSequence + 1),
      soldAt: new Date(getServerTime()).toISOString(),
      sellerId: seller.id,
      sellerName: seller.name,
      huntId: hunt.id,
      huntName: hunt.name,
      timezone: hunt.timezone,
      currency: hunt.currency,
      currencyDecimals: hunt.currencyDecimals,
      quantity,
      unitPriceCents: hunt.priceCents,
      refusalMessage: null,
      isObsolete: false,
    };
  }

  async function takeCardPayment(newEntry: BaseEntry): Promise<string> {
    const unconfirmedEntry = unconfirmedEntryRef.current;
    const entry =
      unconfirmedEntry && isSameOrder(unconfirmedEntry, newEntry)
        ? { ...unconfirmedEntry, soldAt: newEntry.soldAt }
        : newEntry;
    unconfirmedEntryRef.current = null;
    try {
      await dispatch(
        checkOutWithCard({
          ...entry,
          method: "card",
          saleId: null,
          result: null,
        }),
      );
      return entry.clientRef;
    } catch (error) {
      if (error === CARD_ERRORS.unconfirmed) {
        unconfirmedEntryRef.current = entry;
      }
      setCanRetryCard(Object.values<unknown>(CARD_ERRORS).includes(error));
      throw error;
    }
  }

  async function checkOut(
    hunt: OnSaleHunt,
    values: SaleValues,
  ): Promise<string> {
    setCanRetryCard(false);
    const entry = buildEntry(hunt, values.quantity);
    if (values.method === "card") {
      return takeCardPayment(entry);
    }
    const tenderedCents = requireValue(
      parseMoney(values.tenderedCents, hunt),
      "tenderedCents",
    );
    await dispatch(
      checkOutWithCash({ ...entry, method: "cash", tenderedCents }),
    );
    return entry.clientRef;
  }

  return { checkOut, canRetryCard };
}
