import { fireEvent, screen } from "@testing-library/react-native";
import { buildLocation, buildPage } from "../../support/factories";
import { fillField, pressControl, renderApp } from "../../support/renderApp";

async function openLocations(locations = [buildLocation()]) {
  const app = await renderApp({
    role: "director",
    routes: {
      "GET /locations": buildPage(locations),
      "POST /locations": buildLocation(),
      "PATCH /locations/location-1": buildLocation(),
      "GET /location-options": {
        timezones: ["Africa/Accra", "America/Chicago", "America/New_York"],
        currencies: [
          { currency: "JPY", currencyDecimals: 0, name: "Japanese Yen" },
          { currency: "USD", currencyDecimals: 2, name: "US Dollar" },
        ],
      },
    },
  });
  await pressControl("More", "tab");
  await pressControl(/Locations/);
  return app;
}

test("a company with no locations is told to add one", async () => {
  await openLocations([]);

  expect(await screen.findByText("No locations yet")).toBeVisible();
});

test("the search ignores case and accents", async () => {
  await openLocations([
    buildLocation(),
    buildLocation({ id: "location-2", name: "São Paulo" }),
  ]);

  await fillField("Search locations", "sao");

  expect(await screen.findByText("São Paulo")).toBeVisible();
  expect(screen.queryByText("Chicago Loop")).toBeNull();
});

test("a new location is created at the pin", async () => {
  const { server } = await openLocations([]);
  await pressControl("Add");
  await fillField("Name", "Midtown");
  const pin = { lat: 40.758, lng: -73.9855 };
  await fireEvent(screen.getByTestId("map"), "selectCoordinates", pin);
  await pressControl(/^Time zone:/);
  await pressControl(/New_York/, "radio");
  await pressControl(/^Currency:/);
  await pressControl(/US Dollar/, "radio");

  await pressControl("Save");

  await screen.findByText("Location saved");
  expect(server.getRequests("POST /locations")[0].body).toEqual({
    ...pin,
    name: "Midtown",
    timezone: "America/New_York",
    currency: "USD",
  });
});

test("time zones that the company uses are listed first", async () => {
  await openLocations();
  await pressControl("Add");

  await pressControl(/^Time zone:/);

  expect(screen.getAllByRole("radio")[0]).toHaveTextContent(/Chicago/);
});

test("Save sends only the changed fields", async () => {
  const { server } = await openLocations();
  await pressControl(/Chicago Loop/);
  await fillField("Name", "The Loop");

  await pressControl("Save");

  await screen.findByText("Location saved");
  expect(server.getRequests("PATCH /locations/location-1")[0].body).toEqual({
    name: "The Loop",
  });
});

test("the currency is locked once the location has a hunt", async () => {
  await openLocations([buildLocation({ hasHunts: true })]);

  await pressControl(/Chicago Loop/);

  expect(
    await screen.findByRole("button", { name: /^Currency:/ }),
  ).toBeDisabled();
});

test("another time zone warns that the hunts' local times shift", async () => {
  await openLocations([buildLocation({ hasHunts: true })]);
  await pressControl(/Chicago Loop/);

  await pressControl(/^Time zone:/);
  await pressControl(/New_York/, "radio");

  expect(await screen.findByText(/times they show will shift/)).toBeVisible();
});
