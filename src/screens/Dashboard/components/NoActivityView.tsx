import { useNavigation } from "@react-navigation/native";
import EmptyView from "../../../components/ui/EmptyView";
import type { PeriodDays } from "../../../services/data/generatedApi";

type Props = { days: PeriodDays };

export default function NoActivityView({ days }: Props) {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="bar-chart-outline"
      title={`No activity in the last ${days} days`}
      message="Publish a hunt and sell a ticket. The figures follow within a minute."
      action={{
        label: "Go to Hunts",
        icon: "map-outline",
        onPress: () =>
          navigation.navigate("Tabs", { screen: "Hunts" }, { pop: true }),
      }}
    />
  );
}
