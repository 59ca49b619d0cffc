import { View } from "react-native";
import IconText from "../../../components/ui/IconText";
import type { ShiftResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatMoney } from "../../../utils/money";
import { formatCount } from "../../../utils/numbers";
import { formatShiftTimes, getShiftBadge } from "../shiftRules";
import AmountHeadline from "./AmountHeadline";

type Props = { shift: ShiftResponse };

export default function ShiftSummary({ shift }: Props) {
  return (
    <>
      <AmountHeadline
        label={shift.closedAt ? "Shift closed with" : "Expected in the drawer"}
        amount={formatMoney(
          shift.countedCashCents ?? shift.expectedCashCents,
          shift,
        )}
        badge={getShiftBadge(shift)}
      />
      <View style={layout.tightStack}>
        <IconText icon="location-outline" text={shift.locationName} />
        <IconText icon="time-outline" text={formatShiftTimes(shift)} />
        <IconText
          icon="receipt-outline"
          text={formatCount(shift.saleCount, "sale")}
        />
      </View>
    </>
  );
}
