import { useNavigation } from "@react-navigation/native";
import Notice from "../../../components/ui/Notice";
import { useAutoRefetch } from "../../../hooks/useAutoRefetch";
import { useListSalesQuery } from "../../../services/data/generatedApi";
import { getEntryStatus } from "../../../services/saleQueue/queueEntry";
import { useAppSelector } from "../../../store/hooks";
import { selectQueuedEntries } from "../../../store/saleQueueSlice";
import { formatCount } from "../../../utils/numbers";

/** Leads to Sales history while an earlier sale is unsent or needs a decision. */
export default function SaleNotices() {
  const navigation = useNavigation();
  const entries = useAppSelector(selectQueuedEntries);
  const hasUnreadableEntries = useAppSelector(
    (state) => state.saleQueue.hasUnreadableEntries,
  );
  const conflicts = useListSalesQuery({ needsAttention: true, limit: 1 });
  useAutoRefetch(conflicts.refetch);
  const unsentCount = entries.filter(
    (entry) => getEntryStatus(entry) === "unsent",
  ).length;
  const needsAttention =
    hasUnreadableEntries ||
    unsentCount < entries.length ||
    Boolean(conflicts.data?.items.length);
  const openHistory = () => navigation.navigate("SalesHistory");
  return (
    <>
      {needsAttention && (
        <Notice
          tone="danger"
          message="A sale needs attention"
          onPress={openHistory}
        />
      )}
      {unsentCount > 0 && (
        <Notice
          tone="info"
          icon="cloud-upload-outline"
          message={`${formatCount(unsentCount, "sale")} waiting to sync`}
          onPress={openHistory}
        />
      )}
    </>
  );
}
