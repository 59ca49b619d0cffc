import type { QueryResult } from "../../services/data/pagedQuery";
import QueryContent from "./QueryContent";
import Screen from "./Screen";

type Props = { title: string; query: QueryResult<unknown> };

/** Stands in for an editor until `query`, which has no data yet, supplies its initial values. */
export default function LoadingScreen({ title, query }: Props) {
  return (
    <Screen title={title}>
      <QueryContent query={query} />
    </Screen>
  );
}
