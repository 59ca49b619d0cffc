import { radii, spacing } from "../../src/theme/metrics";
import type { DateTimePickerProps } from "../../src/types/dependencies";

export default function PreviewDateTimePicker({
  value,
  isDark,
  onChange,
}: DateTimePickerProps) {
  const style = {
    colorScheme: isDark ? "dark" : "light",
    padding: spacing.md,
    borderRadius: radii.md,
  };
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
