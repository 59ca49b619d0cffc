import Notice from "../../../components/ui/Notice";
import { useAutoRefetch } from "../../../hooks/useAutoRefetch";
import { useGetFinishTimeQuery } from "../../../services/data/generatedApi";
import type { OnSaleHunt } from "../../../services/data/onSaleHunts";
import { useServerClock } from "../../../store/hooks";
import { getFinishTimeWarning } from "../registerRules";

type Props = { hunt: OnSaleHunt };

/** What the buyer should know before paying. No warning blocks the sale. */
export default function HuntWarnings({ hunt }: Props) {
  const getServerTime = useServerClock();
  const { currentData, refetch } = useGetFinishTimeQuery({ huntId: hunt.id });
  // Each refetch renders again, even a failed one, which also updates the remaining minutes.
  useAutoRefetch(refetch);
  const finishTimeWarning = getFinishTimeWarning(
    hunt,
    currentData?.medianMinutes ?? 0,
    getServerTime(),
  );
  return (
    <>
      {hunt.status === "paused" && (
        <Notice
          tone="warning"
          icon="pause-circle"
          message="This hunt is paused. Players can join, but can't play until it resumes."
        />
      )}
      {finishTimeWarning !== undefined && (
        <Notice tone="warning" icon="hourglass" message={finishTimeWarning} />
      )}
    </>
  );
}
