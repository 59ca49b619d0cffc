import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import IconText from "../../../components/ui/IconText";
import StatTile, { StatGrid } from "../../../components/ui/StatTile";
import type { LocationAnalyticsResponse } from "../../../services/data/generatedApi";
import { formatDay } from "../../../utils/dates";
import { FIGURE_NAMES, FIGURES, formatFigure, getTrend } from "../figureRules";

type Props = { analytics: LocationAnalyticsResponse };

export default function ComparisonTiles({ analytics }: Props) {
  const { startDate, endDate, daily, previousPeriod } = analytics;
  return (
    <>
      <AppText variant="detail" color="secondary">
        {formatDay(startDate)} – {formatDay(endDate)}, against the{" "}
        {daily.length} days before
      </AppText>
      <StatGrid>
        {FIGURE_NAMES.map((name) => {
          const previous = previousPeriod[name];
          const trend = getTrend(name, analytics[name], previous);
          return (
            <StatTile
              key={name}
              {...FIGURES[name]}
              value={formatFigure(name, analytics[name], analytics)}
            >
              <View>
                {trend && (
                  <IconText
                    icon={trend.icon}
                    text={trend.label}
                    color={trend.tone}
                  />
                )}
                <AppText variant="caption" color="muted">
                  {previous === null
                    ? "None before"
                    : `Was ${formatFigure(name, previous, analytics)}`}
                </AppText>
              </View>
            </StatTile>
          );
        })}
      </StatGrid>
    </>
  );
}
