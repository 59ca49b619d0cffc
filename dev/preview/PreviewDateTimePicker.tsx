import { radii, spacing } from "../../src/theme/metrics";
import type { DateTimePickerProps } from "../../src/types/dependencies";

export default function PreviewDateTimePicker({
  value,
  isDateOnly,
  isDark,
  onChange,
}: DateTimePickerProps) {
  const style = {
    colorScheme: isDark ? "dark" : "light",
    padding: spacing.md,
    borderRadius: radii.md,
  };
  if (isDateOnly) {
    const [day, time] = value.split("T");
    return (
      <input
        type="date"
        aria-label="Date"
        defaultValue={day}
        onChange={({ target }) =>
          target.value && onChange(`${target.value}T${time}`)
        }
        max="9999-12-31"
        style={style}
      />
    );
  }
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      max="9999-12-31T23:59"
      style={style}
    />
  );
}
