import { useState } from "react";
import { View } from "react-native";
import ListFilters from "../../components/list/ListFilters";
import QueryList from "../../components/list/QueryList";
import EmptyView from "../../components/ui/EmptyView";
import InlineSkeleton from "../../components/ui/InlineSkeleton";
import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import SearchBox from "../../components/ui/SearchBox";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import type {
  ListSalesApiArg,
  SaleResponse,
} from "../../services/data/generatedApi";
import { createPagedQuery } from "../../services/data/pagedQuery";
import { layout } from "../../theme/layout";
import DayHeader from "./components/DayHeader";
import SaleCard from "./components/SaleCard";
import UnresolvedSales from "./components/UnresolvedSales";

const useSalePages = createPagedQuery<SaleResponse, ListSalesApiArg>({
  name: "listSalePages",
  tags: ["sales"],
  buildRequest: (params) => ({ url: "/sales", params }),
});

const CONFLICT_PAGE_SIZE = 5;

const EMPTY_VIEWS = {
  filtered: (
    <EmptyView
      icon="search"
      title="No sales match"
      message="Type the start of an unlock code, or of the reference on the card slip."
    />
  ),
  unfiltered: (
    <EmptyView
      icon="receipt-outline"
      title="No sales yet"
      message="Sales from the Register appear here with their codes."
    />
  ),
};

export default function SalesHistoryScreen() {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const sales = useSalePages({ search });
  const conflicts = useSalePages({
    needsAttention: true,
    limit: CONFLICT_PAGE_SIZE,
  });
  // Keys the day headers, which fetch their totals when they mount.
  const [refetchCount, setRefetchCount] = useState(0);

  function refetchAll(): Promise<unknown> {
    setRefetchCount((count) => count + 1);
    return Promise.all([sales.refetch(), conflicts.refetch()]);
  }

  useAutoRefetch(refetchAll);
  const query = { ...sales, refetch: refetchAll };
  const items = sales.currentData?.items ?? [];

  return (
    <Screen title="Sales history" subtitle="Codes and refunds">
      <ListFilters>
        <SearchBox
          label="Code or reference"
          value={searchText}
          onChange={setSearchText}
        />
      </ListFilters>
      {/* The header holds this phone's sales, so the list stays mounted while `query` has no data. */}
      <QueryList
        query={{ ...query, currentData: { items }, error: undefined }}
        header={search ? undefined : <UnresolvedSales conflicts={conflicts} />}
        emptyView={
          <QueryContent query={query} skeleton={<InlineSkeleton />}>
            {() => (search ? EMPTY_VIEWS.filtered : EMPTY_VIEWS.unfiltered)}
          </QueryContent>
        }
        renderItem={(sale, index) => (
          <View style={layout.stack}>
            {sale.localDay !== items[index - 1]?.localDay && (
              <DayHeader
                key={refetchCount}
                day={sale.localDay}
                hasTotals={!search}
              />
            )}
            <SaleCard sale={sale} />
          </View>
        )}
      />
    </Screen>
  );
}
