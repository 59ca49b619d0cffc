import { screen } from "@testing-library/react-native";
import {
  buildDashboard,
  buildFunnel,
  buildLocationFigures,
  ZERO_FIGURES,
} from "../../support/directorFactories";
import { pressControl, renderApp } from "../../support/renderApp";

async function openLocationAnalytics(overrides) {
  const analytics = buildLocationFigures({
    startDate: "2020-03-02",
    endDate: "2020-03-02",
    timezone: "America/Chicago",
    previousPeriod: ZERO_FIGURES,
    daily: [{ ...ZERO_FIGURES, day: "2020-03-02" }],
    topStops: [],
    hunts: [],
    updatedAt: null,
    ...overrides,
  });
  await renderApp({
    role: "director",
    routes: {
      "GET /analytics/locations": buildDashboard(),
      "GET /analytics/locations/location-1": analytics,
    },
  });
  await pressControl(/Chicago Loop/);
}

const HUNT = {
  ...ZERO_FIGURES,
  huntId: "hunt-1",
  huntName: "Loop Landmarks",
  status: "ended",
  startsAt: "2020-03-02T16:00:00Z",
  visits: 20,
  funnel: buildFunnel([18, 9]),
};

test("a figure is compared with the previous period", async () => {
  await openLocationAnalytics({
    revenueCents: 150_000,
    previousPeriod: { ...ZERO_FIGURES, revenueCents: 200_000 },
  });

  expect(await screen.findByText("Down 25%")).toBeVisible();
  expect(screen.getByText("Was $2,000.00")).toBeVisible();
});

test("a location with no data shows its empty state and no NaN", async () => {
  await openLocationAnalytics(ZERO_FIGURES);

  expect(
    await screen.findByText("No activity in the last 30 days"),
  ).toBeVisible();
  expect(screen.queryByText(/NaN|∞|%/)).toBeNull();
});

test("the revenue chart shows a day of refunds as a negative amount", async () => {
  await openLocationAnalytics({
    hunts: [HUNT],
    daily: [{ ...ZERO_FIGURES, day: "2020-03-02", revenueCents: -1550 }],
  });

  await pressControl("Revenue", "radio");

  expect(
    screen.getByRole("img", { name: /^Daily revenue: −\$15\.50 in total/ }),
  ).toBeVisible();
});

test("a hunt's biggest drop opens the share of participants at each stop", async () => {
  await openLocationAnalytics({ hunts: [HUNT] });

  await pressControl(/Biggest drop at stop 2, Landmark 2/);

  expect(screen.getByText("90%")).toBeVisible();
  expect(screen.getByText("45%")).toBeVisible();
});
