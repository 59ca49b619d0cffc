import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { layout } from "../../theme/layout";
import { formatDay } from "../../utils/dates";
import LargeAmount from "../sales/LargeAmount";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import DailyBars, { type DailyValue } from "./DailyBars";

type Props = {
  /** In lower case, such as "completions". */
  seriesName: string;
  values: DailyValue[];
  formatValue: (value: number) => string;
};

/** A bar for each day, under the value of the selected day or else the total. */
export default function DailyChart({ seriesName, values, formatValue }: Props) {
  const [selectedDay, setSelectedDay] = useState<string>();
  const selectedIndex = values.findIndex(({ day }) => day === selectedDay);
  const selection = values[selectedIndex];
  useAnnouncement(selection && describeValue(selection));

  function describeValue({ day, value }: DailyValue): string {
    return `${formatValue(value)} on ${formatDay(day)}`;
  }

  function toggleSelection(index: number): void {
    setSelectedDay(index === selectedIndex ? undefined : values[index]?.day);
  }

  if (values.every(({ value }) => value === 0)) {
    return <AppText color="secondary">No {seriesName} in this period.</AppText>;
  }

  const total = values.reduce((sum, { value }) => sum + value, 0);
  const maximum = values.reduce((highest, other) =>
    other.value > highest.value ? other : highest,
  );
  const lastIndex = values.length - 1;
  return (
    <View>
      <View style={layout.spreadRow}>
        <View accessible style={layout.shrink}>
          <LargeAmount variant="title">
            {formatValue(selection?.value ?? total)}
          </LargeAmount>
          <AppText variant="detail" color="secondary">
            {selection ? formatDay(selection.day) : "In total"}
          </AppText>
        </View>
        <View style={styles.stepper}>
          <IconButton
            label="Previous day"
            icon="chevron-back"
            color="brand"
            isDisabled={selectedIndex === 0}
            onPress={() =>
              toggleSelection(selection ? selectedIndex - 1 : lastIndex)
            }
          />
          <IconButton
            label="Next day"
            icon="chevron-forward"
            color="brand"
            isDisabled={selectedIndex === lastIndex}
            onPress={() => toggleSelection(selectedIndex + 1)}
          />
        </View>
      </View>
      <DailyBars
        values={values}
        formatValue={formatValue}
        textAlternative={`Daily ${seriesName}: ${formatValue(total)} in total, highest ${describeValue(maximum)}`}
        selectedIndex={selectedIndex}
        onSelect={toggleSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", marginLeft: "auto" },
});
