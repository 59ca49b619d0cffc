import type { FormErrors } from "../../../components/form/ApiForm";
import FormSheet from "../../../components/form/FormSheet";
import MoneyField from "../../../components/form/MoneyField";
import SelectField from "../../../components/form/SelectField";
import { useFormField } from "../../../components/form/useFormField";
import { validateCash } from "../../../components/sales/cashRules";
import { useProfile } from "../../../context/ProfileContext";
import { useOpenShiftMutation } from "../../../services/data/generatedApi";
import { requireValue } from "../../../utils/assertions";
import { parseMoney } from "../../../utils/money";
import type { SellingLocation } from "../shiftRules";

type Values = { locationId: string; openingCashCents: string };

type Props = { locations: SellingLocation[]; onClose: () => void };

function OpeningCashField({ locations }: Pick<Props, "locations">) {
  const locationId = useFormField<string>("locationId").value;
  return (
    <MoneyField
      name="openingCashCents"
      label="Opening cash"
      hint="What is in the drawer now. Enter 0 if it's empty."
      currency={locations.find(({ id }) => id === locationId)}
    />
  );
}

export default function OpenShiftSheet({ locations, onClose }: Props) {
  const { role } = useProfile();
  const [openShift] = useOpenShiftMutation();
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;

  function findLocation({ locationId }: Values): SellingLocation | undefined {
    return locations.find(({ id }) => id === locationId);
  }

  function validateValues(values: Values): FormErrors<Values> {
    const location = findLocation(values);
    return location
      ? { openingCashCents: validateCash(values.openingCashCents, location) }
      : { locationId: "Choose where you are selling" };
  }

  function submitValues(values: Values): Promise<unknown> {
    const location = requireValue(findLocation(values), "location");
    const openingCashCents = requireValue(
      parseMoney(values.openingCashCents, location),
      "openingCashCents",
    );
    return openShift({
      openShiftRequest: { locationId: location.id, openingCashCents },
    }).unwrap();
  }

  return (
    <FormSheet<Values>
      title="New shift"
      submitLabel="Open shift"
      successMessage="Shift opened"
      initialValues={{
        locationId: onlyLocation?.id ?? "",
        openingCashCents: "",
      }}
      validate={validateValues}
      onSubmit={submitValues}
      onClose={onClose}
    >
      <SelectField
        name="locationId"
        label="Location"
        placeholder="Choose a location"
        emptyMessage={
          role === "director"
            ? "There is no location yet. Add one under More, in Locations."
            : "You have no location or hunt yet. Ask an Operator or a Director to assign you one."
        }
        options={locations.map(({ id, name, currency }) => ({
          value: id,
          label: name,
          description: currency,
        }))}
      />
      <OpeningCashField locations={locations} />
    </FormSheet>
  );
}
