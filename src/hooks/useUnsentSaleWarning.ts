import { useAppSelector } from "../store/hooks";
import { selectQueuedEntries } from "../store/saleQueueSlice";
import { formatCount } from "../utils/numbers";

/** Returns the warning that precedes a sign-out, or undefined if the server has every sale. */
export function useUnsentSaleWarning(): string | undefined {
  const unsentSaleCount = useAppSelector(
    (state) => selectQueuedEntries(state).length,
  );
  return unsentSaleCount === 0
    ? undefined
    : `This phone has ${formatCount(unsentSaleCount, "unsent sale")}, which it will send at the next sign-in. If anyone but the seller signs in, no codes are issued until an Operator accepts each sale.`;
}
