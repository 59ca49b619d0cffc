import { useState } from "react";
import ListFilters from "../../components/list/ListFilters";
import Screen from "../../components/ui/Screen";
import SegmentedControl from "../../components/ui/SegmentedControl";
import { buildOptions } from "../../utils/options";
import StatusView from "./components/StatusView";
import UsageView from "./components/UsageView";

const VIEWS = {
  status: { label: "Right now", content: <StatusView /> },
  usage: { label: "App usage", content: <UsageView /> },
};

export default function OperationsScreen() {
  const [viewName, setViewName] = useState<keyof typeof VIEWS>("status");
  return (
    <Screen title="Operations" subtitle="All locations">
      <ListFilters>
        <SegmentedControl
          label="View"
          options={buildOptions(VIEWS)}
          value={viewName}
          onChange={setViewName}
        />
      </ListFilters>
      {VIEWS[viewName].content}
    </Screen>
  );
}
