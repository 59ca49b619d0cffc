import { useState } from "react";
import { useDependencies } from "../../context/DependenciesContext";
import { useIsDark } from "../../context/PaletteContext";
import { formatWallTime } from "../../utils/dates";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import PickerButton from "./PickerButton";
import { useFormField } from "./useFormField";

type Props = FieldProps & { isLocked?: boolean };

/** Holds a wall-clock time, which must have an initial value. See `validateWallTime`. */
export default function DateTimeField({ name, label, hint, isLocked }: Props) {
  const { DateTimePicker } = useDependencies();
  const isDark = useIsDark();
  const { value, setValue, error, isReadOnly } = useFormField<string>(
    name,
    label,
  );
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={formatWallTime(value)}
        icon={isOpen ? "chevron-up" : "calendar-outline"}
        hasError={error !== undefined}
        isReadOnly={isReadOnly || isLocked}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && !isReadOnly && (
        <DateTimePicker
          value={value}
          isDark={isDark}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
