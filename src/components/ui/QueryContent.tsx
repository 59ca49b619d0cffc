import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useBottomInset } from "../../hooks/useBottomInset";
import {
  convertToApiError,
  isRefusal,
  isServerUnreachable,
} from "../../services/data/apiError";
import type { QueryResult } from "../../services/data/pagedQuery";
import { spacing } from "../../theme/metrics";
import EmptyView from "./EmptyView";
import Skeleton from "./Skeleton";

type Props<Data> = {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
};

/** Renders a query's skeleton, error or data. Cached data outlasts any failure but a refusal. */
export default function QueryContent<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>) {
  const error = query.error ? convertToApiError(query.error) : undefined;
  const data = error && isRefusal(error) ? undefined : query.currentData;
  useAnnouncement(data === undefined ? error?.message : undefined);
  // Retry scrolls clear of the tab bar and a floating button.
  const paddingBottom = useBottomInset() + spacing.xxl;

  if (data !== undefined) {
    return children?.(data);
  }
  if (!error || query.isFetching) {
    return skeleton;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    >
      <EmptyView
        icon={
          isServerUnreachable(error)
            ? "cloud-offline-outline"
            : "alert-circle-outline"
        }
        title="Couldn't load this"
        message={error.message}
        action={{ label: "Retry", icon: "refresh", onPress: query.refetch }}
      />
    </ScrollView>
  );
}
