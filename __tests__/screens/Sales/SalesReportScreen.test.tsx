import { fireEvent, screen } from "@testing-library/react-native";
import { buildPage } from "../../support/factories";
import { ErrorReply } from "../../support/fakeServer";
import { pressControl } from "../../support/renderApp";
import { buildSalesReport } from "../../support/salesFactories";
import { openFromMore } from "./support";

beforeEach(() => jest.setSystemTime(new Date("2027-01-16T01:30:00Z")));

function openReport(routes = {}) {
  return openFromMore("Sales Report", { role: "director", routes });
}

test("the default period is the location's last 7 days", async () => {
  await openReport();

  expect(await screen.findByText("Sat 9 Jan – Fri 15 Jan")).toBeVisible();
});

test("a period without sales cannot be exported", async () => {
  await openReport({
    "GET /reports/sales": buildSalesReport({
      items: [],
      totals: [],
      locationTotals: [],
    }),
  });

  await screen.findByText("No sales in this period");

  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

test("the export covers the custom period", async () => {
  const { server } = await openReport({
    "GET /reports/sales.csv": new Blob([]),
  });
  await pressControl("Custom", "radio");
  await pressControl(/^First day/);
  await fireEvent(
    screen.getByTestId("date-time-picker"),
    "change",
    "2027-01-01T12:00",
  );
  await pressControl("Show report");
  await screen.findByText("Fri 1 Jan – Fri 15 Jan");

  await pressControl("Export CSV");

  expect(server.getRequests("GET /reports/sales.csv")).toMatchObject([
    { params: { startDate: "2027-01-01", endDate: "2027-01-15" } },
  ]);
});

test("a refused export shows the reason and shares nothing", async () => {
  const { dependencies } = await openReport({
    "GET /reports/sales.csv": new ErrorReply(
      422,
      "invalid_input",
      "Choose at most 366 days",
    ),
  });

  await pressControl("Export CSV");

  expect(await screen.findByText("Choose at most 366 days")).toBeOnTheScreen();
  expect(dependencies.shareCsv).not.toHaveBeenCalled();
});

test("the period follows the server's clock when the device's is wrong", async () => {
  const { server } = await openReport();
  server.headers.date = "Tue, 12 Jan 2027 18:00:00 GMT";

  await pressControl("Today", "radio");

  expect(await screen.findByText("Tue 12 Jan")).toBeVisible();
});

test("a company without locations gets no notice about their dates", async () => {
  await openReport({ "GET /locations": buildPage() });

  await screen.findByRole("heading", { name: "Shifts" });

  expect(screen.queryByText(/on different dates/)).toBeNull();
});
