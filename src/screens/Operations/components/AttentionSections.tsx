import { useNavigation } from "@react-navigation/native";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import type {
  FailedMail,
  LinkType,
  OperationsResponse,
} from "../../../services/data/generatedApi";
import { formatDeviceDateTime } from "../../../utils/deviceTime";
import { formatMoney } from "../../../utils/money";
import { CONFLICT_EXPLANATIONS } from "../../../services/data/saleConflicts";
import RecordSection from "./RecordSection";

type Props = { operations: OperationsResponse };

const MAIL_TYPE_LABELS: Record<LinkType, string> = {
  invitation: "Invitation",
  password_reset: "Password reset",
};

function describeFailure({ failureReason, nextAttemptAt }: FailedMail): string {
  return nextAttemptAt
    ? `${failureReason}. Next try: ${formatDeviceDateTime(nextAttemptAt)}.`
    : `${failureReason}. It won't be tried again.`;
}

export default function AttentionSections({ operations }: Props) {
  const navigation = useNavigation();
  return (
    <>
      <RecordSection
        title="Sale conflicts"
        icon="receipt-outline"
        tone="danger"
        items={operations.saleConflicts}
        totalCount={operations.saleConflictCount}
        renderItem={(sale) => (
          <ListRow
            key={sale.id}
            title={sale.huntName}
            description={`${formatMoney(sale.amountCents, sale)} taken by ${sale.sellerName}`}
            onPress={() =>
              navigation.navigate("SaleDetail", { saleId: sale.id })
            }
          >
            {sale.conflictReason && (
              <AppText variant="detail" color="danger">
                {CONFLICT_EXPLANATIONS[sale.conflictReason]}
              </AppText>
            )}
          </ListRow>
        )}
      />
      <RecordSection
        title="Failed emails"
        icon="mail-unread-outline"
        tone="warning"
        items={operations.failedMail}
        totalCount={operations.failedMailCount}
        renderItem={(mail) => (
          <ListRow
            key={mail.id}
            title={mail.staffName}
            description={`${MAIL_TYPE_LABELS[mail.type]} to ${mail.email}`}
            onPress={() =>
              navigation.navigate("StaffEditor", { staffId: mail.staffId })
            }
          >
            <AppText variant="detail" color="warning">
              {describeFailure(mail)}
            </AppText>
          </ListRow>
        )}
      />
      <RecordSection
        title="Suspended hunts"
        icon="ban-outline"
        tone="warning"
        items={operations.suspendedHunts}
        totalCount={operations.suspendedHuntCount}
        renderItem={(hunt) => (
          <ListRow
            key={hunt.id}
            title={hunt.name}
            description={hunt.locationName}
            onPress={() =>
              navigation.navigate("HuntDetail", { huntId: hunt.id })
            }
          >
            <AppText variant="detail" color="warning" numberOfLines={2}>
              {hunt.suspensionReason}
            </AppText>
          </ListRow>
        )}
      />
      <RecordSection
        title="Pending reviews"
        icon="shield-checkmark-outline"
        tone="info"
        items={operations.pendingReviews}
        totalCount={operations.pendingReviewCount}
        renderItem={(challenge) => (
          <ListRow
            key={challenge.id}
            title={challenge.title}
            description={`${challenge.huntName} · ${challenge.authorName}`}
            onPress={() =>
              navigation.navigate("Tabs", { screen: "Review" }, { pop: true })
            }
          />
        )}
      />
    </>
  );
}
