import type { FormApi } from "final-form";
import { useEffect } from "react";
import { useForm, useFormState } from "react-final-form";
import { useKeyboardState } from "react-native-keyboard-controller";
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

function clearSubmitError(form: FormApi<SaleValues>): void {
  form.reset(form.getState().values);
}

export default function CheckoutFooter({
  hunt,
  canRetryCard,
  onSubmit,
}: Props) {
  const isOnline = useIsOnline();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const form = useForm<SaleValues>();
  const {
    values,
    submitting,
    submitError,
    dirtySinceLastSubmit,
    hasValidationErrors,
  } = useFormState<SaleValues>();
  const failure = submitting || dirtySinceLastSubmit ? undefined : submitError;
  const isRetry = canRetryCard && failure !== undefined;
  // The cached capacity can count the reservation of this very sale.
  const capacityError =
    !hunt || submitting || isRetry
      ? undefined
      : getCapacityError(values.quantity, hunt.remainingCapacity);

  // Once the cached capacity confirms a refusal, `capacityError` replaces it and stays current.
  useEffect(() => {
    if (failure !== undefined && failure === capacityError) {
      clearSubmitError(form);
    }
  }, [failure, capacityError, form]);

  function submitOrder(): void {
    // An invalid submission keeps the previous refusal, which would hide the field's error.
    if (hasValidationErrors) {
      clearSubmitError(form);
    }
    onSubmit();
  }

  if (!hunt) {
    return <ErrorNotice message={submitError} />;
  }
  const isCard = values.method === "card";
  const error = failure ?? capacityError;
  const isCardBlocked =
    isCard && getCardBlockedReason(hunt, isOnline) !== undefined;
  const total = formatMoney(hunt.priceCents * values.quantity, hunt);
  const label = isCard ? `Charge ${total}` : `Take ${total} cash`;
  return (
    <>
      <ErrorNotice message={error} />
      {/* Above the keyboard of a small phone, the summary would cover the field that it names. */}
      {!error && !isTyping && <FieldErrorSummary />}
      <Button
        label={isRetry ? "Retry" : label}
        icon={isCard ? "card-outline" : "cash-outline"}
        isBusy={submitting}
        isDisabled={isCardBlocked || capacityError !== undefined}
        onPress={submitOrder}
      />
    </>
  );
}
