import ExpandableList from "../../components/list/ExpandableList";
import AppText from "../../components/ui/AppText";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import { useAutoRefetch } from "../../hooks/useAutoRefetch";
import { useGetLocationAnalyticsQuery } from "../../services/data/generatedApi";
import type { StackScreenProps } from "../../types/routes";
import ComparisonTiles from "./components/ComparisonTiles";
import DailyFiguresSection from "./components/DailyFiguresSection";
import HuntFiguresCard from "./components/HuntFiguresCard";
import NoActivityView from "./components/NoActivityView";
import PeriodContent from "./components/PeriodContent";
import TopStopsSection from "./components/TopStopsSection";

export default function LocationAnalyticsScreen({
  navigation,
  route,
}: StackScreenProps<"LocationAnalytics">) {
  const query = useGetLocationAnalyticsQuery(route.params);
  useAutoRefetch(query.refetch);

  return (
    <Screen
      title={query.data?.locationName ?? "Location"}
      subtitle="Location analytics"
    >
      <ScrollContent onRefresh={query.refetch}>
        <PeriodContent
          days={route.params.days}
          onDaysChange={(days) => navigation.setParams({ days })}
          query={query}
        >
          {(analytics) => (
            <>
              <ComparisonTiles analytics={analytics} />
              {analytics.hunts.length === 0 ? (
                <NoActivityView days={route.params.days} />
              ) : (
                <>
                  <DailyFiguresSection analytics={analytics} />
                  <TopStopsSection stops={analytics.topStops} />
                  <AppText role="heading" variant="overline" color="secondary">
                    Hunts, latest first
                  </AppText>
                  <ExpandableList
                    items={analytics.hunts}
                    pluralName="hunts"
                    renderItem={(hunt) => (
                      <HuntFiguresCard
                        key={hunt.huntId}
                        hunt={hunt}
                        location={analytics}
                      />
                    )}
                  />
                </>
              )}
            </>
          )}
        </PeriodContent>
      </ScrollContent>
    </Screen>
  );
}
