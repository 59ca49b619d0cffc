import MoneyField from "../../../components/form/MoneyField";
import SelectField from "../../../components/form/SelectField";
import TextField from "../../../components/form/TextField";
import { useFormField } from "../../../components/form/useFormField";
import Section from "../../../components/ui/Section";
import {
  useListConciergesQuery,
  type HuntDetailResponse,
  type LocationResponse,
} from "../../../services/data/generatedApi";
import ScheduleFields from "./ScheduleFields";

type Props = {
  hunt: HuntDetailResponse | undefined;
  locations: LocationResponse[];
};

export default function HuntFields({ hunt, locations }: Props) {
  const locationId = useFormField<string>("locationId", "Location").value;
  const location = locations.find(({ id }) => id === locationId);
  const status = hunt?.status ?? "draft";
  const concierges = useListConciergesQuery();
  const activeConcierges = concierges.data?.items ?? [];
  // A suspended concierge can still be assigned, and must be listed to be removed.
  const conciergeNames = new Map(
    [...activeConcierges, ...(hunt?.concierges ?? [])].map(({ id, name }) => [
      id,
      name,
    ]),
  );

  return (
    <>
      <Section title="Basics" icon="map-outline">
        <TextField name="name" label="Name" autoCapitalize="words" />
        <TextField
          name="description"
          label="Description"
          placeholder="Optional"
          multiline
        />
        <SelectField
          name="locationId"
          label="Location"
          placeholder="Choose a location"
          options={locations.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          isLocked={status !== "draft"}
        />
      </Section>
      <Section title="Schedule" icon="time-outline">
        <ScheduleFields
          timezone={location?.timezone}
          hasStarted={status === "live" || status === "paused"}
        />
      </Section>
      <Section title="Tickets and staff" icon="ticket-outline">
        <TextField
          name="capacity"
          label="Capacity"
          inputMode="numeric"
          placeholder="Number of places"
        />
        <MoneyField name="priceCents" label="Price" currency={location} />
        <SelectField
          name="conciergeIds"
          label="Concierges"
          placeholder="Nobody assigned"
          emptyMessage={
            concierges.data
              ? "There are no concierges yet. A Director can invite them under Staff."
              : "The list of concierges hasn't loaded. You can save the hunt and assign them later."
          }
          options={Array.from(conciergeNames, ([value, label]) => ({
            value,
            label,
          }))}
        />
      </Section>
    </>
  );
}
