import type { ReactNode } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import {
  convertToApiError,
  isRefusal,
  isServerUnreachable,
} from "../../services/data/apiError";
import type { QueryResult } from "../../services/data/pagedQuery";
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

  if (data !== undefined) {
    return children?.(data);
  }
  if (!error || query.isFetching) {
    return skeleton;
  }
  return (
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
  );
}
