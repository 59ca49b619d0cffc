import { formatCount } from "../utils/numbers";
import { useUnsentSaleCount } from "./useUnsentSaleCount";

/** Returns the warning that precedes a sign-out, or undefined if the server has every sale. */
export function useUnsentSaleWarning(): string | undefined {
  const unsentSaleCount = useUnsentSaleCount();
  return unsentSaleCount === 0
    ? undefined
    : `This phone has ${formatCount(unsentSaleCount, "unsent sale")}. Unsent sales are kept and sent at the next sign-in. If that isn't their seller, an Operator has to accept them before they get codes.`;
}
