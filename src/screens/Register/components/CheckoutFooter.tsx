import { useFormState } from "react-final-form";
import FieldErrorSummary from "../../../components/form/FieldErrorSummary";
import Button from "../../../components/ui/Button";
import ErrorNotice from "../../../components/ui/ErrorNotice";
import type { OnSaleHunt } from "../../../services/data/onSaleHunts";
import { useIsOnline } from "../../../store/hooks";
import { formatMoney } from "../../../utils/money";
import {
  getCapacityError,
  getCardBlockedReason,
  type SaleValues,
} from "../registerRules";

type Props = {
  /** Undefined if the hunt has gone off sale. The last refusal then stays visible. */
  hunt: OnSaleHunt | undefined;
  canRetryCard: boolean;
  onSubmit: () => void;
};

export default function CheckoutFooter({
  hunt,
  canRetryCard,
  onSubmit,
}: Props) {
  const isOnline = useIsOnline();
  const { values, submitting, submitError, dirtySinceLastSubmit } =
    useFormState<SaleValues>();
  const failure = submitting || dirtySinceLastSubmit ? undefined : submitError;
  if (!hunt) {
    return <ErrorNotice message={submitError} />;
  }
  const isCard = values.method === "card";
  const isRetry = canRetryCard && failure !== undefined;
  // The cached capacity can count the reservation of this very sale.
  const capacityError =
    submitting || isRetry
      ? undefined
      : getCapacityError(values.quantity, hunt.remainingCapacity);
  const error = failure ?? capacityError;
  const isCardBlocked =
    isCard && getCardBlockedReason(hunt, isOnline) !== undefined;
  const total = formatMoney(hunt.priceCents * values.quantity, hunt);
  const label = isCard ? `Charge ${total}` : `Take ${total} cash`;
  return (
    <>
      {error ? <ErrorNotice message={error} /> : <FieldErrorSummary />}
      <Button
        label={isRetry ? "Retry" : label}
        icon={isCard ? "card-outline" : "cash-outline"}
        isBusy={submitting}
        isDisabled={isCardBlocked || capacityError !== undefined}
        onPress={onSubmit}
      />
    </>
  );
}
