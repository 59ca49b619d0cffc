import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import ListRow from "../../../components/list/ListRow";
import AppText from "../../../components/ui/AppText";
import ProgressBar from "../../../components/ui/ProgressBar";
import Section from "../../../components/ui/Section";
import type { TopStop } from "../../../services/data/generatedApi";
import { layout } from "../../../theme/layout";
import { formatCount } from "../../../utils/numbers";

type Props = { stops: TopStop[]; showsLocation?: boolean };

export default function TopStopsSection({ stops, showsLocation }: Props) {
  const navigation = useNavigation();
  const [topStop] = stops;
  if (!topStop) {
    return null;
  }
  return (
    <Section title="Top stops" icon="trophy-outline" tone="warning">
      {stops.map((stop, index) => (
        <ListRow
          key={stop.stopId}
          title={`${index + 1}. ${stop.title}`}
          description={
            showsLocation
              ? `${stop.huntName} · ${stop.locationName}`
              : stop.huntName
          }
          onPress={() =>
            navigation.navigate("HuntDetail", { huntId: stop.huntId })
          }
        >
          <View style={layout.tightStack}>
            <AppText variant="label" color="brand">
              {formatCount(stop.completions, "completion")}
            </AppText>
            <ProgressBar
              value={stop.completions}
              maximum={topStop.completions}
            />
          </View>
        </ListRow>
      ))}
    </Section>
  );
}
