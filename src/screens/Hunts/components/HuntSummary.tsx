import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import { getHuntBadge } from "../../../components/ui/huntBadges";
import IconText from "../../../components/ui/IconText";
import ProgressBar from "../../../components/ui/ProgressBar";
import StatusBadge from "../../../components/ui/StatusBadge";
import type { HuntResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatTimeRange } from "../../../utils/dates";
import { formatMoney } from "../../../utils/money";
import { formatCount, formatNumber } from "../../../utils/numbers";

type Props = { hunt: HuntResponse };

export default function HuntSummary({ hunt }: Props) {
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="overline" color="muted" style={layout.shrink}>
          {hunt.locationName}
        </AppText>
        <StatusBadge {...getHuntBadge(hunt)} />
      </View>
      <View style={layout.tightStack}>
        <AppText role="heading" variant="title">
          {hunt.name}
        </AppText>
        {hunt.description !== "" && (
          <AppText color="secondary">{hunt.description}</AppText>
        )}
      </View>
      <View style={layout.tightStack}>
        <IconText
          icon="time-outline"
          text={formatTimeRange(hunt.startsAt, hunt.endsAt, hunt.timezone)}
        />
        <IconText
          icon="pricetag-outline"
          text={`${formatMoney(hunt.priceCents, hunt)} per ticket`}
        />
        <IconText
          icon="people-outline"
          text={formatCount(hunt.participantCount, "participant")}
        />
      </View>
      <View style={layout.tightStack}>
        <AppText variant="label">
          {formatNumber(hunt.allocatedTicketCount)} of{" "}
          {formatCount(hunt.capacity, "place")} sold
        </AppText>
        <ProgressBar
          value={hunt.allocatedTicketCount}
          maximum={hunt.capacity}
        />
      </View>
    </Card>
  );
}
