import AppText from "../../../components/ui/AppText";
import Section from "../../../components/ui/Section";
import { useProfile } from "../../../context/ProfileContext";
import type {
  ConflictReason,
  OwnProfileResponse,
  SaleResponse,
} from "../../../services/data/generatedApi";
import { CONFLICT_EXPLANATIONS } from "../../../services/data/saleConflicts";
import { canAcceptSale, canRefundSale } from "../saleRules";

type Props = { sale: SaleResponse; reason: ConflictReason };

function getAdvice(sale: SaleResponse, profile: OwnProfileResponse): string {
  if (canAcceptSale(sale, profile)) {
    return "Accept the sale to issue the codes, or refund the buyer.";
  }
  return canRefundSale(sale, profile)
    ? "Ask this location's Operator or a Director to accept the sale, or refund the buyer."
    : "The seller, this location's Operator or a Director can resolve it.";
}

export default function ConflictSection({ sale, reason }: Props) {
  const profile = useProfile();
  return (
    <Section
      title="Paid, but no codes yet"
      icon="warning-outline"
      tone="warning"
    >
      <AppText>{CONFLICT_EXPLANATIONS[reason]}</AppText>
      <AppText color="secondary">{getAdvice(sale, profile)}</AppText>
    </Section>
  );
}
