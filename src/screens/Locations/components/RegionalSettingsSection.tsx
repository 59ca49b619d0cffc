import SelectField from "../../../components/form/SelectField";
import { useFormField } from "../../../components/form/useFormField";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import type {
  LocationOptionsResponse,
  LocationResponse,
} from "../../../services/data/generatedApi";
import { formatTime } from "../../../utils/dates";
import { sortUsedOptionsFirst } from "../locationRules";

type Props = {
  location: LocationResponse | undefined;
  locations: LocationResponse[];
  options: LocationOptionsResponse;
};

export default function RegionalSettingsSection({
  location,
  locations,
  options,
}: Props) {
  const selectedTimezone = useFormField<string>("timezone").value;
  const timezoneOptions = sortUsedOptionsFirst(
    options.timezones.map((timezone) => ({ value: timezone, label: timezone })),
    locations.map(({ timezone }) => timezone),
  );
  const currencyOptions = sortUsedOptionsFirst(
    options.currencies.map(({ currency, name }) => ({
      value: currency,
      label: `${currency} · ${name}`,
    })),
    locations.map(({ currency }) => currency),
  );
  return (
    <Section title="Time and money" icon="globe-outline">
      <SelectField
        name="timezone"
        label="Time zone"
        placeholder="Choose a time zone"
        hint={
          selectedTimezone
            ? `It's ${formatTime(Date.now(), selectedTimezone)} there now.`
            : "Search for the nearest large city."
        }
        options={timezoneOptions}
      />
      {location?.hasHunts && selectedTimezone !== location.timezone && (
        <Notice
          tone="warning"
          message="Hunts here still start and end at the same moment, so the times they show will shift. Check them after you save."
        />
      )}
      <SelectField
        name="currency"
        label="Currency"
        placeholder="Choose a currency"
        hint="The currency can't change once the location has a hunt."
        options={currencyOptions}
        isLocked={location?.hasHunts}
      />
    </Section>
  );
}
