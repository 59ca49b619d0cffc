import { createRef, useImperativeHandle, useState } from "react";
import type { CardReader, CardResult } from "../../types/dependencies";
import { requireValue } from "../../utils/assertions";
import { formatMoney } from "../../utils/money";
import TerminalResultDialog from "./TerminalResultDialog";

type Payment = { amount: string; resolve: (result: CardResult) => void };

/** A reader for a venue's own terminal: the seller keys in the amount and reports the outcome. */
export function createExternalTerminalCardReader(): CardReader {
  const promptRef = createRef<{ showPayment: (payment: Payment) => void }>();

  function Prompt() {
    const [payment, setPayment] = useState<Payment | null>(null);
    useImperativeHandle(promptRef, () => ({ showPayment: setPayment }), []);
    return (
      payment && (
        <TerminalResultDialog
          title="Card payment"
          amount={payment.amount}
          message="Key this amount into the card terminal, then record what it shows."
          onResult={(result) => {
            setPayment(null);
            payment.resolve(result);
          }}
        />
      )
    );
  }

  return {
    Prompt,
    start: (amountCents, currency) =>
      new Promise((resolve) =>
        requireValue(promptRef.current, "CardReader.Prompt").showPayment({
          amount: formatMoney(amountCents, currency),
          resolve,
        }),
      ),
  };
}
