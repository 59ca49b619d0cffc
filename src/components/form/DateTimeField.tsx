import { useState } from "react";
import { useDependencies } from "../../context/DependenciesContext";
import { useIsDark } from "../../context/PaletteContext";
import { formatDay, formatWallTime, splitWallTime } from "../../utils/dates";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import PickerButton from "./PickerButton";
import { useFormField } from "./useFormField";

type Props = FieldProps & {
  isLocked?: boolean;
  /** Holds a day, such as "2027-03-20", instead. */
  isDateOnly?: boolean;
};

/** Holds a wall-clock time, which must have an initial value. See `validateWallTime`. */
export default function DateTimeField({
  name,
  label,
  hint,
  isLocked,
  isDateOnly,
}: Props) {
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
        text={isDateOnly ? formatDay(value) : formatWallTime(value)}
        icon={isOpen ? "chevron-up" : "calendar-outline"}
        hasError={error !== undefined}
        isReadOnly={isReadOnly || isLocked}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && !isReadOnly && (
        <DateTimePicker
          value={isDateOnly ? `${value}T12:00` : value}
          isDateOnly={isDateOnly}
          isDark={isDark}
          onChange={(wallTime) =>
            setValue(isDateOnly ? splitWallTime(wallTime).day : wallTime)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
