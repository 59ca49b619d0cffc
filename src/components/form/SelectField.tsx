import { useState } from "react";
import type { Option } from "../../utils/options";
import { toggleItem } from "../../utils/arrays";
import OptionSheet from "../ui/OptionSheet";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import PickerButton from "./PickerButton";
import { useFormField } from "./useFormField";

type Props = FieldProps & {
  options: Option<string>[];
  placeholder: string;
  emptyMessage?: string;
  isLocked?: boolean;
};

/** Selects several options if the field's value is an array, and one otherwise. */
export default function SelectField({
  name,
  label,
  hint,
  options,
  placeholder,
  emptyMessage,
  isLocked,
}: Props) {
  const { value, setValue, error, isReadOnly } = useFormField<
    string | string[]
  >(name, label);
  const [isOpen, setIsOpen] = useState(false);
  const isMultiple = Array.isArray(value);
  const selectedValues = isMultiple ? value : [value];
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={selectedLabels.join(", ")}
        placeholder={placeholder}
        hasError={error !== undefined}
        isReadOnly={isReadOnly || isLocked}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          emptyMessage={emptyMessage}
          onSelect={(selectedValue) =>
            setValue(
              isMultiple ? toggleItem(value, selectedValue) : selectedValue,
            )
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
