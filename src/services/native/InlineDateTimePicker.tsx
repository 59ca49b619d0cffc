import DateTimePicker from "@react-native-community/datetimepicker";
import { darkColors, lightColors } from "../../theme/colors";
import type { DateTimePickerProps } from "../../types/dependencies";
import { formatUtcWallTime, parseUtcWallTime } from "../../utils/timeZones";

/** The iOS picker. It runs in UTC, so the device's zone cannot shift the wall-clock time. */
export default function InlineDateTimePicker({
  value,
  isDateOnly,
  isDark,
  onChange,
}: DateTimePickerProps) {
  return (
    <DateTimePicker
      mode={isDateOnly ? "date" : "datetime"}
      display="inline"
      timeZoneName="UTC"
      value={parseUtcWallTime(value)}
      themeVariant={isDark ? "dark" : "light"}
      accentColor={(isDark ? darkColors : lightColors).brand}
      onValueChange={(_event, date) => onChange(formatUtcWallTime(date))}
    />
  );
}
