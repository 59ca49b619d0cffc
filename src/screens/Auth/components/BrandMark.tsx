import Svg, { Path, Rect } from "react-native-svg";
import { fixedColors } from "../../../theme/colors";

const MARK_SIZE = 72;

/** The Huntdesk logo: a map pin marked with an X. */
export default function BrandMark() {
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={fixedColors.brandFill} />
      <Path
        d="M36 12a19 19 0 0 0-19 19c0 13 19 30 19 30s19-17 19-30a19 19 0 0 0-19-19Z"
        fill={fixedColors.onFill}
      />
      <Path
        d="m30 25 12 12m0-12L30 37"
        stroke={fixedColors.brandFill}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
