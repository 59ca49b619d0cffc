import { minutesInHour } from "date-fns/constants";
import type { IconName } from "../../components/ui/Icon";
import type { LocationFigures } from "../../services/data/generatedApi";
import type { Tone } from "../../theme/colors";
import { formatMoney, type Currency } from "../../utils/money";
import { formatNumber } from "../../utils/numbers";

export const FIGURE_NAMES = [
  "visits",
  "completions",
  "revenueCents",
  "avgCompletionMin",
] as const;

type FigureName = (typeof FIGURE_NAMES)[number];
export type Figures = Pick<LocationFigures, FigureName>;
type Appearance = { label: string; icon: IconName; tone: Tone };

export const FIGURES: Record<FigureName, Appearance> = {
  visits: { label: "Visits", icon: "people-outline", tone: "info" },
  completions: {
    label: "Completions",
    icon: "checkmark-done-outline",
    tone: "brand",
  },
  revenueCents: { label: "Revenue", icon: "cash-outline", tone: "success" },
  avgCompletionMin: {
    label: "Avg. completion time",
    icon: "timer-outline",
    tone: "warning",
  },
};

function formatMinutes(minutes: number): string {
  const roundedMinutes = Math.round(minutes);
  const hours = Math.floor(roundedMinutes / minutesInHour);
  return hours === 0
    ? `${roundedMinutes} min`
    : `${formatNumber(hours)} h ${roundedMinutes % minutesInHour} min`;
}

export function formatFigure(
  name: FigureName,
  value: number | null,
  currency: Currency,
): string {
  if (value === null) {
    return "No finishers";
  }
  if (name === "revenueCents") {
    return formatMoney(value, currency);
  }
  return name === "avgCompletionMin"
    ? formatMinutes(value)
    : formatNumber(value);
}

export function formatPercentage(ratio: number): string {
  return ratio > 0 && ratio < 0.01
    ? "<1%"
    : `${formatNumber(Math.round(100 * ratio))}%`;
}

export function hasActivity(figures: Figures): boolean {
  return FIGURE_NAMES.some((name) => Boolean(figures[name]));
}

/** Returns the relative change of a figure, or undefined if it has none that can be computed. */
export function getTrend(
  name: FigureName,
  current: number | null,
  previous: number | null,
): Appearance | undefined {
  if (current === null || previous === null || previous === 0) {
    return undefined;
  }
  if (current === previous) {
    return { label: "No change", icon: "remove", tone: "neutral" };
  }
  const percentage = formatPercentage(
    Math.abs((current - previous) / previous),
  );
  const trend: Appearance =
    current > previous
      ? { label: `Up ${percentage}`, icon: "trending-up", tone: "success" }
      : { label: `Down ${percentage}`, icon: "trending-down", tone: "danger" };
  // A longer completion time is neither better nor worse.
  return name === "avgCompletionMin" ? { ...trend, tone: "neutral" } : trend;
}
