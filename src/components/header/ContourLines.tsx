import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { fixedColors } from "../../theme/colors";

const CONTOUR_PATH =
  "M-22-4C-20-16-6-19 4-15S26-14 25-1 14 9 7 14-9 19-14 11-24 6-22-4Z";
const CONTOUR_SCALES = [0.6, 1.3, 2.1, 3, 4, 5.1, 6.3, 7.6];
const PEAKS = [
  { x: 30, y: 190, rotation: -15 },
  { x: 375, y: 120, rotation: 150 },
];

/** Map contour lines that fill the parent view. */
export default function ContourLines() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 300"
        preserveAspectRatio="xMidYMid slice"
      >
        {PEAKS.flatMap(({ x, y, rotation }) =>
          CONTOUR_SCALES.map((scale) => (
            <Path
              key={`${x}:${scale}`}
              d={CONTOUR_PATH}
              transform={`translate(${x} ${y}) rotate(${rotation + 3 * scale}) scale(${scale})`}
              fill="none"
              stroke={fixedColors.headerRaised}
              strokeWidth={1 / scale}
            />
          )),
        )}
      </Svg>
    </View>
  );
}
