import Button from "../../../components/ui/Button";
import type { ListResult } from "../../../services/data/pagedQuery";

type Props = { label: string; query: ListResult<unknown> };

/** Loads the next page of a list inside a section. Renders nothing on the last page. */
export default function NextPageButton({ label, query }: Props) {
  return query.hasNextPage ? (
    <Button
      label={label}
      variant="secondary"
      isBusy={query.isFetching}
      onPress={() => query.fetchNextPage?.()}
    />
  ) : null;
}
