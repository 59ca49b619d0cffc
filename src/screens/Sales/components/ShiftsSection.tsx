import { Fragment, useState } from "react";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import Section from "../../../components/ui/Section";
import Sheet from "../../../components/ui/Sheet";
import type { ShiftResponse } from "../../../services/data/generatedApi";
import type { ListResult } from "../../../services/data/pagedQuery";
import { formatShiftTimes, getShiftBadge } from "../shiftRules";
import Divider from "./Divider";
import NextPageButton from "./NextPageButton";
import ShiftFigures from "./ShiftFigures";
import ShiftSummary from "./ShiftSummary";

type Props = { query: ListResult<ShiftResponse> };

export default function ShiftsSection({ query }: Props) {
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const shifts = query.currentData?.items ?? [];
  const selectedShift = shifts.find(({ id }) => id === selectedShiftId);
  return (
    <Section title="Shifts" icon="wallet-outline">
      {shifts.length === 0 && (
        <AppText color="secondary">
          Nobody opened a shift in this period.
        </AppText>
      )}
      {shifts.map((shift) => {
        const { label, tone } = getShiftBadge(shift);
        return (
          <Fragment key={shift.id}>
            <Divider />
            <ListRow
              title={shift.sellerName}
              description={`${shift.locationName} · ${formatShiftTimes(shift)}`}
              onPress={() => setSelectedShiftId(shift.id)}
            >
              <AppText variant="label" color={tone}>
                {label}
              </AppText>
            </ListRow>
          </Fragment>
        );
      })}
      <NextPageButton label="Show more shifts" query={query} />
      {selectedShift && (
        <Sheet
          title={selectedShift.sellerName}
          onClose={() => setSelectedShiftId(undefined)}
        >
          <ShiftSummary shift={selectedShift} />
          <Divider />
          <ShiftFigures shift={selectedShift} />
        </Sheet>
      )}
    </Section>
  );
}
