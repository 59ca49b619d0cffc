import { useState } from "react";
import PickerButton from "../../../components/form/PickerButton";
import OptionSheet from "../../../components/ui/OptionSheet";
import type { LocationResponse } from "../../../services/data/generatedApi";

type Props = {
  locations: LocationResponse[];
  locationId: string | undefined;
  onChange: (locationId: string | undefined) => void;
};

const ALL_LOCATIONS = { value: undefined, label: "All locations" };

export default function LocationFilter({
  locations,
  locationId,
  onChange,
}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const options = locations.map(({ id, name }) => ({ value: id, label: name }));
  const selectedOption =
    options.find(({ value }) => value === locationId) ?? ALL_LOCATIONS;
  return (
    <>
      <PickerButton
        label="Location"
        text={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Location"
          options={[ALL_LOCATIONS, ...options]}
          selectedValues={[locationId]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
