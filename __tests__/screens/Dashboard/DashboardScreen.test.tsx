import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildDashboard,
  buildLocationFigures,
  buildOperations,
  ZERO_FIGURES,
} from "../../support/directorFactories";
import { ErrorReply } from "../../support/fakeServer";
import { fillField, pressControl, renderApp } from "../../support/renderApp";

const DASHBOARD_ROUTE = "GET /analytics/locations";
const CHART_NAME = { name: /^Daily completions/ };
const HUNDRED_LOCATIONS = buildDashboard({
  items: Array.from({ length: 100 }, (_, index) =>
    buildLocationFigures({
      locationId: `location-${index}`,
      locationName: `Venue ${index}`,
      visits: index,
    }),
  ),
});

function renderDashboard(dashboard, summary = buildOperations()) {
  return renderApp({
    role: "director",
    routes: {
      [DASHBOARD_ROUTE]: dashboard,
      "GET /operations/summary": summary,
    },
  });
}

test("a company with no location is led to add one", async () => {
  await renderDashboard(buildDashboard({ items: [] }));

  expect(
    await screen.findByRole("button", { name: "Add a location" }),
  ).toBeVisible();
  expect(screen.queryByRole("img", CHART_NAME)).toBeNull();
});

test("a company with no activity is led to its hunts", async () => {
  await renderDashboard(
    buildDashboard({ items: [buildLocationFigures(ZERO_FIGURES)] }),
  );

  await pressControl("Go to Hunts");

  expect(await screen.findByText(/create your first hunt/)).toBeVisible();
});

test("a period with sales but no completions has a message in place of the chart", async () => {
  await renderDashboard(
    buildDashboard({ daily: [{ day: "2020-03-02", completions: 0 }] }),
  );

  expect(
    await screen.findByText("No completions in this period."),
  ).toBeVisible();
  expect(screen.queryByRole("img", CHART_NAME)).toBeNull();
});

test("the period control requests that number of days", async () => {
  await renderDashboard(({ params }) =>
    buildDashboard({
      items: [buildLocationFigures({ visits: params.days * 100 })],
    }),
  );

  await pressControl("90 days", "radio");

  expect(await screen.findByText("9,000")).toBeVisible();
});

test("the chart's text alternative gives the total and the highest day", async () => {
  await renderDashboard(buildDashboard());

  expect(await screen.findByRole("img", CHART_NAME)).toHaveAccessibleName(
    "Daily completions: 12 in total, highest 9 on Wed 4 Mar 2020",
  );
});

test("a tap above a day of zero selects that day", async () => {
  await renderDashboard(buildDashboard());
  const chart = await screen.findByRole("img", CHART_NAME);
  await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });

  await fireEvent(chart, "responderRelease", {
    nativeEvent: { locationX: 150, locationY: 0 },
  });

  expect(screen.getByText("Tue 3 Mar 2020")).toBeVisible();
});

test("Previous day steps back from the last day", async () => {
  await renderDashboard(buildDashboard());

  await pressControl("Previous day");
  await pressControl("Previous day");

  expect(screen.getByText("Tue 3 Mar 2020")).toBeVisible();
});

test("only the five most visited of 100 locations render at first", async () => {
  await renderDashboard(HUNDRED_LOCATIONS);

  const titles = await screen.findAllByText(/^Venue/);

  expect(titles.map((title) => title.props.children)).toEqual([
    "Venue 99",
    "Venue 98",
    "Venue 97",
    "Venue 96",
    "Venue 95",
  ]);
});

test("Show more adds 20 locations", async () => {
  await renderDashboard(HUNDRED_LOCATIONS);

  await pressControl("Show more locations");

  expect(screen.getAllByText(/^Venue/)).toHaveLength(25);
});

test("the search opens a location that has no card yet", async () => {
  const { server } = await renderDashboard(HUNDRED_LOCATIONS);
  await pressControl("Find a location");
  await fillField("Search", "61");

  await pressControl(/Venue 61/, "radio");

  expect(await screen.findByText("Location analytics")).toBeVisible();
  expect(
    server.getRequests("GET /analytics/locations/location-61"),
  ).not.toEqual([]);
});

test("the strip names only what needs attention", async () => {
  await renderDashboard(
    buildDashboard(),
    buildOperations({
      saleConflictCount: 2,
      services: [{ name: "worker", isAvailable: false }],
    }),
  );

  expect(await screen.findByText("2 sale conflicts")).toBeVisible();
  expect(screen.getByText("Background worker is down")).toBeVisible();
  expect(screen.queryByText(/failed email|Nothing needs/)).toBeNull();
});

test("the strip says so when nothing needs attention", async () => {
  await renderDashboard(buildDashboard());

  expect(await screen.findByText("Nothing needs attention")).toBeVisible();
});

test("Retry reloads a dashboard that failed", async () => {
  const { server } = await renderDashboard(
    new ErrorReply(500, "internal_error"),
  );
  await screen.findByText("Couldn't load this");
  server.routes[DASHBOARD_ROUTE] = buildDashboard();

  await pressControl("Retry");

  expect(await screen.findByText("$1,500.00")).toBeVisible();
});
