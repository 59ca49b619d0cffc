import { memo } from "react";
import MapPanel from "../../../components/map/MapPanel";
import type { MapMarker } from "../../../types/dependencies";
import { getEnclosingRegion } from "../../../utils/mapRegion";
import type { TrackedStop } from "../trackerRules";
import StopMarker from "./StopMarker";

type Props = { stops: TrackedStop[] };

function buildMarker(stop: TrackedStop): MapMarker {
  const { id, lat, lng, radiusM, completedParticipantCount: count } = stop;
  const name = `Stop ${stop.order}, ${stop.title}`;
  return {
    id,
    lat,
    lng,
    radiusM,
    label: count === undefined ? name : `${name}, completed by ${count}`,
    content: <StopMarker stop={stop} />,
  };
}

export default memo(function StopsMap({ stops }: Props) {
  return (
    <MapPanel
      region={getEnclosingRegion(stops)}
      markers={stops.map(buildMarker)}
    />
  );
});
