import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { buildLocation, buildPage } from "../../support/factories";
import { ErrorReply } from "../../support/fakeServer";
import { pressControl, renderApp } from "../../support/renderApp";

async function openNewHunt({ isKeyboardVisible = false, routes = {} }) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) =>
      selector({ isVisible: isKeyboardVisible } as never),
    );
  await renderApp({
    routes: { "GET /locations": buildPage([buildLocation()]), ...routes },
  });
  await pressControl("New");
}

test("a failed concierge request is not shown as an empty list", async () => {
  await openNewHunt({
    routes: { "GET /concierges": new ErrorReply(500, "internal_error") },
  });

  await pressControl(/^Concierges:/);

  expect(screen.getByText(/list of concierges hasn't loaded/)).toBeVisible();
});

test("the error summary is hidden while the keyboard is open", async () => {
  await openNewHunt({ isKeyboardVisible: true });

  await pressControl("Save");

  await screen.findAllByText("This field is required");
  expect(screen.queryByText(/: This field is required/)).toBeNull();
});

test("Save closes the keyboard although a field is invalid", async () => {
  await openNewHunt({ isKeyboardVisible: true });
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await pressControl("Save");

  expect(dismissKeyboard).toHaveBeenCalled();
});
