import { useFormField } from "../../../components/form/useFormField";
import Card from "../../../components/ui/Card";
import IconText from "../../../components/ui/IconText";
import Notice from "../../../components/ui/Notice";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import type { PaymentMethod } from "../../../services/data/generatedApi";
import type { OnSaleHunt } from "../../../services/data/onSaleHunts";
import { useIsOnline } from "../../../store/hooks";
import type { Option } from "../../../utils/options";
import { getCardBlockedReason } from "../registerRules";
import CashFields from "./CashFields";

type Props = { hunt: OnSaleHunt };

const METHOD_OPTIONS: Option<PaymentMethod>[] = [
  { value: "cash", label: "Cash" },
  { value: "card", label: "Card" },
];

export default function PaymentCard({ hunt }: Props) {
  const {
    value: method,
    setValue,
    isReadOnly,
  } = useFormField<PaymentMethod>("method");
  const cardBlockedReason = getCardBlockedReason(hunt, useIsOnline());
  const cardNotice = cardBlockedReason ? (
    <Notice tone="warning" message={cardBlockedReason} />
  ) : (
    <IconText
      icon="lock-closed-outline"
      text="The places are held while the customer pays."
    />
  );
  return (
    <Card>
      <SegmentedControl
        label="Payment method"
        options={METHOD_OPTIONS}
        value={method}
        onChange={setValue}
        isDisabled={isReadOnly}
      />
      {method === "cash" ? <CashFields hunt={hunt} /> : cardNotice}
    </Card>
  );
}
