import { skipToken } from "@reduxjs/toolkit/query/react";
import LoadingScreen from "../../components/ui/LoadingScreen";
import { combineQueries } from "../../services/data/combineQueries";
import {
  useGetHuntQuery,
  useGetStopQuery,
  useListLocationsQuery,
  useListStopsQuery,
} from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import StopForm from "./components/StopForm";

export default function StopEditorScreen({
  route,
}: StackScreenProps<"StopEditor">) {
  const { huntId, stopId } = route.params;
  const query = combineQueries(
    useGetHuntQuery({ huntId }),
    useListStopsQuery({ huntId }),
    useListLocationsQuery(),
  );
  const stop = useGetStopQuery(stopId ? { stopId } : skipToken);
  const title = stopId ? "Edit stop" : "New stop";

  if (!query.currentData) {
    return <LoadingScreen title={title} query={query} />;
  }
  if (stopId && !stop.currentData) {
    return <LoadingScreen title={title} query={stop} />;
  }
  const [hunt, stops, locations] = query.currentData;
  const nearbyPoints =
    stops.items.length > 0
      ? stops.items
      : locations.items.filter(({ id }) => id === hunt.locationId);
  return (
    <StopForm
      title={title}
      hunt={hunt}
      stop={stop.currentData}
      nearbyPoints={nearbyPoints}
    />
  );
}
