import { useNavigation } from "@react-navigation/native";
import DailyChart from "../../../components/chart/DailyChart";
import EmptyView from "../../../components/ui/EmptyView";
import Section from "../../../components/ui/Section";
import type {
  DashboardResponse,
  PeriodDays,
} from "../../../services/data/generatedApi";
import { formatNumber } from "../../../utils/numbers";
import { hasActivity } from "../figureRules";
import LocationCards from "./LocationCards";
import NoActivityView from "./NoActivityView";
import TopStopsSection from "./TopStopsSection";

type Props = { dashboard: DashboardResponse; days: PeriodDays };

export default function CompanyFigures({ dashboard, days }: Props) {
  const navigation = useNavigation();
  const { items: locations, daily, topStops } = dashboard;

  if (locations.length === 0) {
    return (
      <EmptyView
        icon="location-outline"
        title="Start with your first location"
        message="Add a location, then create a hunt there."
        action={{
          label: "Add a location",
          icon: "add",
          onPress: () => navigation.navigate("LocationEditor"),
        }}
      />
    );
  }
  return (
    <>
      {locations.some(hasActivity) ? (
        <Section title="Daily completions" icon="bar-chart-outline">
          <DailyChart
            seriesName="completions"
            values={daily.map(({ day, completions }) => ({
              day,
              value: completions,
            }))}
            formatValue={formatNumber}
          />
        </Section>
      ) : (
        <NoActivityView days={days} />
      )}
      <LocationCards locations={locations} days={days} />
      <TopStopsSection stops={topStops} showsLocation />
    </>
  );
}
