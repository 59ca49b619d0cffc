import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import type { DateTimePickerProps } from "../../types/dependencies";
import { formatUtcWallTime, parseUtcWallTime } from "../../utils/timeZones";

type Dialog = { mode: "date" | "time"; value: Date };

/**
 * The Android picker: a date dialog, then a time dialog. Dismissing either changes nothing. Both
 * run in UTC, so the device's zone cannot shift the wall-clock time.
 */
export default function DialogDateTimePicker({
  value,
  isDateOnly,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const [dialog, setDialog] = useState<Dialog>({
    mode: "date",
    value: parseUtcWallTime(value),
  });

  // Reopening a dialog resets its selection, so the effect must not depend on the callbacks.
  const closePicker = useEffectEvent(onClose);
  const acceptDate = useEffectEvent((date: Date) => {
    if (dialog.mode === "date" && !isDateOnly) {
      setDialog({ mode: "time", value: date });
    } else {
      onChange(formatUtcWallTime(date));
      onClose();
    }
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dialog,
      timeZoneName: "UTC",
      is24Hour: true,
      onValueChange: (_event, date) => acceptDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog]);

  return null;
}
