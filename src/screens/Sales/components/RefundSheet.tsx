import FormSheet from "../../../components/form/FormSheet";
import TextField from "../../../components/form/TextField";
import { useFormField } from "../../../components/form/useFormField";
import { validateRequired } from "../../../components/form/validators";
import Notice from "../../../components/ui/Notice";
import { useProfile } from "../../../context/ProfileContext";
import {
  generatedApi,
  useRefundSaleMutation,
  type SaleDetailResponse,
} from "../../../services/data/generatedApi";
import { useAppDispatch } from "../../../store/hooks";
import { formatMoney } from "../../../utils/money";
import {
  countRefundedTickets,
  getRefundableCodes,
  getRefundOutcome,
  type RefundOutcome,
} from "../refundRules";
import FactRow from "./FactRow";
import TicketsField from "./TicketsField";

type Values = { codeIds: string[]; reason: string };

type Props = {
  sale: SaleDetailResponse;
  onRefund: (outcome: RefundOutcome) => void;
  onClose: () => void;
};

function RefundAmount({ sale }: Pick<Props, "sale">) {
  const codeIds = useFormField<string[]>("codeIds").value;
  const amountCents = countRefundedTickets(sale, codeIds) * sale.unitPriceCents;
  return (
    <FactRow
      isTotal
      label={
        sale.method === "cash" ? "Cash to return" : "To return to the card"
      }
      value={formatMoney(amountCents, sale)}
    />
  );
}

export default function RefundSheet({ sale, onRefund, onClose }: Props) {
  const dispatch = useAppDispatch();
  const staffId = useProfile().id;
  const [refundSale] = useRefundSaleMutation();
  const codes = getRefundableCodes(sale);
  const hasCodes = codes.length > 0;

  async function recordRefund({ codeIds, reason }: Values): Promise<void> {
    const saleId = sale.id;
    const refundedSale = await refundSale({
      saleId,
      refundRequest: { reason, codeIds: hasCodes ? codeIds : undefined },
    }).unwrap();
    // The next refund must start from this result even if the refetch is slow or fails.
    dispatch(
      generatedApi.util.updateQueryData(
        "getSale",
        { saleId },
        () => refundedSale,
      ),
    );
    onRefund(
      getRefundOutcome({
        previousSale: sale,
        sale: refundedSale,
        staffId,
        requestedTicketCount: countRefundedTickets(sale, codeIds),
      }),
    );
  }

  return (
    <FormSheet<Values>
      title={hasCodes ? "Refund tickets" : "Refund this sale"}
      submitLabel="Record refund"
      submitVariant="danger"
      successMessage="Sale updated"
      initialValues={{
        codeIds: codes.length === 1 ? codes.map(({ id }) => id) : [],
        reason: "",
      }}
      validate={({ codeIds, reason }) => ({
        codeIds:
          hasCodes && codeIds.length === 0
            ? "Choose at least one ticket"
            : undefined,
        reason: validateRequired(reason),
      })}
      onSubmit={recordRefund}
      onClose={onClose}
    >
      {hasCodes && <TicketsField codes={codes} />}
      <RefundAmount sale={sale} />
      {sale.method === "card" && (
        <Notice
          tone="info"
          icon="card-outline"
          message="Make this refund on the card terminal. Huntdesk only records it."
        />
      )}
      <TextField name="reason" label="Reason" multiline />
    </FormSheet>
  );
}
