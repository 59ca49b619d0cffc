import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import { HUNT_STATUS_BADGES } from "../../../components/ui/huntBadges";
import StatusBadge from "../../../components/ui/StatusBadge";
import type { HuntFigures } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatDay, getLocalDay } from "../../../utils/dates";
import type { Currency } from "../../../utils/money";
import { hasFunnel } from "../funnelRules";
import FigureGrid from "./FigureGrid";
import FunnelNotice from "./FunnelNotice";

type Props = { hunt: HuntFigures; location: Currency & { timezone: string } };

export default function HuntFiguresCard({ hunt, location }: Props) {
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        title={hunt.huntName}
        onPress={() =>
          navigation.navigate("HuntDetail", { huntId: hunt.huntId })
        }
      >
        <View style={layout.wrappingRow}>
          <StatusBadge {...HUNT_STATUS_BADGES[hunt.status]} />
          <AppText variant="detail" color="secondary">
            From {formatDay(getLocalDay(hunt.startsAt, location.timezone))}
          </AppText>
        </View>
      </ListRow>
      <FigureGrid figures={hunt} currency={location} />
      {hasFunnel(hunt) && <FunnelNotice hunt={hunt} />}
    </Card>
  );
}
