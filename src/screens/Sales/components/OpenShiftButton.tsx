import { useState } from "react";
import Button from "../../../components/ui/Button";
import { useActionRunner } from "../../../hooks/useActionRunner";
import { generatedApi } from "../../../services/data/generatedApi";
import { OPEN_HUNT_STATUSES } from "../../../services/data/huntStatus";
import { useIsOnline } from "../../../store/hooks";
import { getSellingLocations, type SellingLocation } from "../shiftRules";
import OpenShiftSheet from "./OpenShiftSheet";

export default function OpenShiftButton() {
  const isOnline = useIsOnline();
  const { isRunning, runAction } = useActionRunner();
  const [fetchLocations] = generatedApi.useLazyListLocationsQuery();
  const [fetchHunts] = generatedApi.useLazyListHuntsQuery();
  const [sellingLocations, setSellingLocations] = useState<SellingLocation[]>();

  async function openSheet(): Promise<void> {
    const [locations, hunts] = await Promise.all([
      fetchLocations().unwrap(),
      fetchHunts({ status: OPEN_HUNT_STATUSES }).unwrap(),
    ]);
    setSellingLocations(getSellingLocations(locations.items, hunts.items));
  }

  return (
    <>
      <Button
        label="Start a shift"
        icon="lock-open-outline"
        isBusy={isRunning}
        isDisabled={!isOnline}
        onPress={() => runAction(openSheet)}
      />
      {sellingLocations && (
        <OpenShiftSheet
          locations={sellingLocations}
          onClose={() => setSellingLocations(undefined)}
        />
      )}
    </>
  );
}
