import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import ProgressBar from "../../../components/ui/ProgressBar";
import type { HuntResponse } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatCount, formatNumber } from "../../../utils/numbers";
import RecordSection from "./RecordSection";

type Props = { hunts: HuntResponse[]; totalCount: number };

export default function LiveHuntsSection({ hunts, totalCount }: Props) {
  const navigation = useNavigation();
  return (
    <RecordSection
      title="Live hunts"
      icon="radio-outline"
      tone="success"
      items={hunts}
      totalCount={totalCount}
      renderItem={(hunt) => (
        <ListRow
          key={hunt.id}
          title={hunt.name}
          description={`${hunt.locationName} · ${formatCount(hunt.participantCount, "participant")}`}
          onPress={() =>
            navigation.navigate("LiveTracker", { huntId: hunt.id })
          }
        >
          <View style={layout.tightStack}>
            <AppText variant="label" color="success">
              {formatNumber(hunt.allocatedTicketCount)} of{" "}
              {formatCount(hunt.capacity, "place")} sold
            </AppText>
            <ProgressBar
              value={hunt.allocatedTicketCount}
              maximum={hunt.capacity}
              tone="success"
            />
          </View>
        </ListRow>
      )}
    />
  );
}
