import { useState } from "react";
import DailyChart from "../../../components/chart/DailyChart";
import Section from "../../../components/ui/Section";
import SegmentedControl from "../../../components/ui/SegmentedControl";
import type { LocationAnalyticsResponse } from "../../../services/data/generatedApi";
import { FIGURES, formatFigure } from "../figureRules";

type Props = { analytics: LocationAnalyticsResponse };

const SERIES_NAMES = ["visits", "completions", "revenueCents"] as const;
type SeriesName = (typeof SERIES_NAMES)[number];

const SERIES_OPTIONS = SERIES_NAMES.map((value) => ({
  value,
  label: FIGURES[value].label,
}));

export default function DailyFiguresSection({ analytics }: Props) {
  const [name, setName] = useState<SeriesName>("visits");
  return (
    <Section title="Day by day" icon="bar-chart-outline">
      <SegmentedControl
        label="Figure"
        options={SERIES_OPTIONS}
        value={name}
        onChange={setName}
      />
      <DailyChart
        seriesName={FIGURES[name].label.toLowerCase()}
        values={analytics.daily.map((figures) => ({
          day: figures.day,
          value: figures[name],
        }))}
        formatValue={(value) => formatFigure(name, value, analytics)}
      />
    </Section>
  );
}
