import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import type { ListResult } from "../../services/data/pagedQuery";
import { sizes, spacing } from "../../theme/metrics";
import Button from "../ui/Button";
import QueryContent from "../ui/QueryContent";

type Props<Item> = {
  query: ListResult<Item>;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item, index: number) => ReactElement;
  emptyView: ReactElement;
  header?: ReactElement;
};

/** A list with its skeleton, error and empty states, pull to refresh and pagination. */
export default function QueryList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyView,
  header,
}: Props<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  // The last row scrolls clear of a floating button.
  const paddingBottom = useBottomInset() + sizes.control + spacing.lg;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage?.();
    }
  }

  return (
    <QueryContent query={query}>
      {({ items }) => (
        <FlashList
          data={items}
          keyExtractor={(item) => String(item.id)}
          renderItem={({ item, index }) => (
            <View style={styles.row}>{renderItem(item, index)}</View>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyView}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                label="Show more"
                variant="secondary"
                isBusy={query.isFetching}
                onPress={loadNextPage}
              />
            ) : null
          }
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.content, paddingBottom }}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { paddingBottom: spacing.md },
});
