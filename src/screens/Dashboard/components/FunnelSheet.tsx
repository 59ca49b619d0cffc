import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import IconText from "../../../components/ui/IconText";
import ProgressBar from "../../../components/ui/ProgressBar";
import Sheet from "../../../components/ui/Sheet";
import type { HuntFigures } from "../../../services/data/generatedApi";
import { OPEN_HUNT_STATUSES } from "../../../services/data/huntStatus";
import { layout } from "../../../theme/layout";
import { formatCount } from "../../../utils/numbers";
import { formatPercentage } from "../figureRules";
import type { DropOff } from "../funnelRules";

type Props = {
  hunt: HuntFigures;
  dropOff: DropOff | undefined;
  onClose: () => void;
};

/** Requires `hunt.visits` above 0. */
export default function FunnelSheet({ hunt, dropOff, onClose }: Props) {
  return (
    <Sheet title={hunt.huntName} onClose={onClose}>
      <AppText variant="detail" color="secondary">
        The share who completed each stop, of{" "}
        {formatCount(hunt.visits, "participant")} who joined in this period.
        {OPEN_HUNT_STATUSES.includes(hunt.status) &&
          " Some may still be playing."}
      </AppText>
      {hunt.funnel.map((stop) => {
        const isDropOff = stop === dropOff?.stop;
        return (
          <View key={stop.stopId} accessible style={layout.tightStack}>
            <View style={layout.row}>
              <AppText style={layout.fill}>
                {stop.order}. {stop.title}
              </AppText>
              <AppText variant="strong">
                {formatPercentage(stop.completedParticipantCount / hunt.visits)}
              </AppText>
            </View>
            <ProgressBar
              value={stop.completedParticipantCount}
              maximum={hunt.visits}
              tone={isDropOff ? "danger" : "info"}
            />
            {isDropOff && (
              <IconText
                icon="trending-down"
                color="danger"
                text={`Biggest drop: ${formatCount(dropOff.lostParticipantCount, "participant")} fewer`}
              />
            )}
          </View>
        );
      })}
    </Sheet>
  );
}
