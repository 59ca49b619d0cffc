import QueryContent from "../../components/ui/QueryContent";
import Screen from "../../components/ui/Screen";
import { useListLocationsQuery } from "../../services/data/generatedApi";
import FilteredReport, { REPORT_HEADER } from "./components/FilteredReport";

/** Loads the locations first, because their time zones decide the dates of a period. */
export default function SalesReportScreen() {
  const locations = useListLocationsQuery();
  return locations.currentData ? (
    <FilteredReport locations={locations.currentData.items} />
  ) : (
    <Screen {...REPORT_HEADER}>
      <QueryContent query={locations} />
    </Screen>
  );
}
