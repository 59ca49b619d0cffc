import { useState } from "react";
import FormSheet from "../../../components/form/FormSheet";
import MoneyField from "../../../components/form/MoneyField";
import { useFormField } from "../../../components/form/useFormField";
import { validateCash } from "../../../components/sales/cashRules";
import Button from "../../../components/ui/Button";
import IconText from "../../../components/ui/IconText";
import {
  useCloseShiftMutation,
  type ShiftResponse,
} from "../../../services/data/generatedApi";
import { useAppSelector, useIsOnline } from "../../../store/hooks";
import { selectQueuedEntries } from "../../../store/saleQueueSlice";
import { requireValue } from "../../../utils/assertions";
import { formatMoney, parseMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import { getDifferenceBadge } from "../shiftRules";
import FactRow from "./FactRow";

type Values = { countedCashCents: string };

type Props = { shift: ShiftResponse };

function CountFields({ shift }: Props) {
  const { value } = useFormField<string>("countedCashCents");
  const countedCents = parseMoney(value, shift);
  const difference =
    countedCents === null
      ? "Not counted"
      : getDifferenceBadge(countedCents - shift.expectedCashCents, shift).label;
  return (
    <>
      <MoneyField
        name="countedCashCents"
        label="Counted cash"
        hint="Everything in the drawer, opening cash included. You can't change it afterwards."
        currency={shift}
      />
      <FactRow
        label="Expected"
        value={formatMoney(shift.expectedCashCents, shift)}
      />
      <FactRow isTotal label="Difference" value={difference} />
    </>
  );
}

export default function CloseShiftButton({ shift }: Props) {
  const isOnline = useIsOnline();
  // A colleague's entry is not part of this shift, and may be unable to sync until they sign in.
  const unsentSaleCount = useAppSelector(selectQueuedEntries).filter(
    ({ sellerId }) => sellerId === shift.staffId,
  ).length;
  const [closeShift] = useCloseShiftMutation();
  const [isCounting, setIsCounting] = useState(false);

  function submitCount(values: Values): Promise<unknown> {
    const countedCashCents = requireValue(
      parseMoney(values.countedCashCents, shift),
      "countedCashCents",
    );
    return closeShift({
      shiftId: shift.id,
      closeShiftRequest: { countedCashCents },
    }).unwrap();
  }

  return (
    <>
      {unsentSaleCount > 0 && (
        <IconText
          icon="cloud-upload-outline"
          color="warning"
          text={`${formatCount(unsentSaleCount, "sale")} must sync before you can close.`}
        />
      )}
      <Button
        label="Count and close"
        icon="lock-closed-outline"
        isDisabled={!isOnline || unsentSaleCount > 0}
        onPress={() => setIsCounting(true)}
      />
      {isCounting && (
        <FormSheet<Values>
          title="Count the drawer"
          submitLabel="Close shift"
          successMessage="Shift closed"
          initialValues={{ countedCashCents: "" }}
          validate={(values) => ({
            countedCashCents: validateCash(values.countedCashCents, shift),
          })}
          onSubmit={submitCount}
          onClose={() => setIsCounting(false)}
        >
          <CountFields shift={shift} />
        </FormSheet>
      )}
    </>
  );
}
