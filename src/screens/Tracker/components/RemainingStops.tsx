import ListRow from "../../../components/list/ListRow";
import NumberPin from "../../../components/map/NumberPin";
import Section from "../../../components/ui/Section";
import type { StopResponse } from "../../../services/data/generatedApi";

type Props = { stops: StopResponse[]; completedStopIds: string[] };

/** Lists the stops that a participant has not completed, with the clues that staff can repeat. */
export default function RemainingStops({ stops, completedStopIds }: Props) {
  const remainingStops = stops.filter(
    ({ id }) => !completedStopIds.includes(id),
  );
  if (remainingStops.length === 0) {
    return null;
  }
  return (
    <Section title="Stops left" icon="flag-outline">
      {remainingStops.map(({ id, order, title, clue }) => (
        <ListRow
          key={id}
          leading={<NumberPin number={order} />}
          title={title}
          description={clue || undefined}
        />
      ))}
    </Section>
  );
}
