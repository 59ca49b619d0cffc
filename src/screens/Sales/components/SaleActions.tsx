import { useState } from "react";
import Button from "../../../components/ui/Button";
import ButtonRow from "../../../components/ui/ButtonRow";
import Notice from "../../../components/ui/Notice";
import { useDependencies } from "../../../context/DependenciesContext";
import { useProfile } from "../../../context/ProfileContext";
import { useActionRunner } from "../../../hooks/useActionRunner";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import {
  useAcceptSaleMutation,
  type SaleDetailResponse,
} from "../../../services/data/generatedApi";
import { useIsOnline } from "../../../store/hooks";
import type { RefundOutcome } from "../refundRules";
import { canAcceptSale, canRefundSale } from "../saleRules";
import ConflictSection from "./ConflictSection";
import RefundSheet from "./RefundSheet";

type Props = { sale: SaleDetailResponse };

const ACCEPT_OPTIONS = {
  successMessage: "Sale accepted",
  confirmation: {
    title: "Accept this sale?",
    message:
      "The buyer gets their codes at the price they paid. If the hunt is full, its capacity goes up to fit them.",
    confirmLabel: "Accept sale",
  },
};

export default function SaleActions({ sale }: Props) {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const { shareText } = useDependencies();
  const { isRunning, runAction } = useActionRunner();
  const [acceptSale] = useAcceptSaleMutation();
  // A snapshot: a refetch must not change the tickets or the amount in the open sheet.
  const [saleToRefund, setSaleToRefund] = useState<SaleDetailResponse>();
  const [refundOutcome, setRefundOutcome] = useState<RefundOutcome>();
  useAnnouncement(refundOutcome?.message);

  const canRefund = canRefundSale(sale, profile);
  const unusedCodes = sale.codes
    .filter(({ status }) => status === "issued")
    .map(({ code }) => code);
  const canShare = unusedCodes.length > 0;

  function shareCodes(): void {
    const lines = [`Your unlock codes for ${sale.huntName}:`, ...unusedCodes];
    runAction(() => shareText(lines.join("\n")));
  }

  function acceptConflict(): void {
    runAction(() => acceptSale({ saleId: sale.id }).unwrap(), ACCEPT_OPTIONS);
  }

  function startRefund(): void {
    setRefundOutcome(undefined);
    setSaleToRefund(sale);
  }

  return (
    <>
      {refundOutcome && <Notice {...refundOutcome} />}
      {sale.conflictReason && (
        <ConflictSection sale={sale} reason={sale.conflictReason} />
      )}
      {(canRefund || canShare) && (
        <ButtonRow>
          {canRefund && (
            <Button
              label="Refund"
              icon="arrow-undo-outline"
              variant="secondaryDanger"
              isDisabled={!isOnline || isRunning}
              onPress={startRefund}
            />
          )}
          {canAcceptSale(sale, profile) && (
            <Button
              label="Accept"
              icon="checkmark"
              isBusy={isRunning}
              isDisabled={!isOnline}
              onPress={acceptConflict}
            />
          )}
          {canShare && (
            <Button
              label="Share codes"
              icon="share-outline"
              onPress={shareCodes}
            />
          )}
        </ButtonRow>
      )}
      {saleToRefund && (
        <RefundSheet
          sale={saleToRefund}
          onRefund={setRefundOutcome}
          onClose={() => setSaleToRefund(undefined)}
        />
      )}
    </>
  );
}
