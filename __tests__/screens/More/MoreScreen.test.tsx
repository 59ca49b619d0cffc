import { screen } from "@testing-library/react-native";
import { darkColors } from "../../../src/theme/colors";
import { pressControl, renderApp } from "../../support/renderApp";

test.each([
  ["director", 4],
  ["operator", 0],
  ["concierge", 0],
  ["partner", 0],
])("the %s role sees %d Director rows", async (role, expectedRowCount) => {
  await renderApp({ role });

  await pressControl("More", "tab");

  await screen.findByText("Sales history");
  expect(
    screen.queryAllByText(/^(Staff|Locations|Sales Report|Operations)$/),
  ).toHaveLength(expectedRowCount);
});

test("More shows the profile and the app version", async () => {
  await renderApp();

  await pressControl("More", "tab");

  expect(await screen.findByText("operator@example.com")).toBeVisible();
  expect(screen.getByText("Huntdesk 1.2.3")).toBeVisible();
});

test("the selected appearance applies after a restart", async () => {
  const { restartApp } = await renderApp();
  await pressControl("More", "tab");
  await pressControl(/Appearance/);
  await pressControl(/Dark/, "radio");

  await restartApp();
  await pressControl("More", "tab");

  expect(await screen.findByText("Appearance")).toHaveStyle({
    color: darkColors.text,
  });
});
