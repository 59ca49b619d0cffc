import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import {
  BarChart,
  type BarChartRenderBarProps,
} from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";
import { useColors } from "../../context/PaletteContext";
import { opacities, spacing } from "../../theme/metrics";
import { textVariants } from "../../theme/typography";

export type DailyValue = { day: string; value: number };

type Props = {
  values: DailyValue[];
  formatValue: (value: number) => string;
  textAlternative: string;
  /** -1 when no bar is selected. */
  selectedIndex: number;
  onSelect: (index: number) => void;
};

const CHART_HEIGHT = 180;

/**
 * A tap at any height selects the nearest bar. The library's own hit test needs a tap on the bar
 * itself, which is 2 points wide at 90 days and has no height on a day of zero.
 */
export default function DailyBars({
  values,
  formatValue,
  textAlternative,
  selectedIndex,
  onSelect,
}: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const barCentersRef = useRef<number[]>([]);

  function renderBar({ bar, radius }: BarChartRenderBarProps): ReactElement {
    // The library exposes a bar's position only to this callback.
    barCentersRef.current[bar.dataIndex] = bar.x + bar.width / 2;
    const isDimmed = selectedIndex >= 0 && selectedIndex !== bar.dataIndex;
    return (
      <Rect
        testID={`bar-${bar.xValue}`}
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={bar.height}
        rx={radius}
        fill={colors.brand}
        opacity={isDimmed ? opacities.disabled : 1}
      />
    );
  }

  function selectNearestBar({ nativeEvent }: GestureResponderEvent): void {
    const distances = barCentersRef.current
      .slice(0, values.length)
      .map((center) => Math.abs(center - nativeEvent.locationX));
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  /** Values are counts or minor units, so a fractional tick gets no label. */
  function formatTick(tick: number): string {
    return Number.isInteger(tick) ? formatValue(tick).replace(/\.0+$/, "") : "";
  }

  return (
    <View
      accessible
      role="img"
      aria-label={textAlternative}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestBar}
      style={styles.frame}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <BarChart
            data={values}
            xKey="day"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            yTickCount={3}
            barRadius={spacing.xs}
            renderBar={renderBar}
            formatXLabel={(day) => format(parseISO(String(day)), "d MMM")}
            formatYLabel={formatTick}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.border,
              mutedText: colors.muted,
              typography: {
                fontFamily: textVariants.caption.fontFamily,
                axisLabelSize: textVariants.caption.fontSize,
              },
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the library's padding.
  frame: { height: CHART_HEIGHT, marginHorizontal: -spacing.md },
  // Makes the frame the touch target, so that `locationX` is relative to it.
  drawing: { pointerEvents: "none" },
});
