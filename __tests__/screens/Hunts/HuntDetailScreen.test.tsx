import { fireEvent, screen } from "@testing-library/react-native";
import { buildHunt, buildPage } from "../../support/factories";
import { advanceTime, pressControl, renderApp } from "../../support/renderApp";

async function openLiveHunt() {
  let hunt = buildHunt();
  const { server } = await renderApp({
    routes: {
      "GET /hunts": buildPage([hunt]),
      "GET /hunts/hunt-1": () => hunt,
      "GET /hunts/hunt-1/stops": buildPage(),
      "POST /hunts/hunt-1/pause": () => {
        hunt = buildHunt({ status: "paused" });
        return hunt;
      },
    },
  });
  await pressControl(/Loop Landmarks/);
  return server;
}

test("a double tap on Pause does not resume the hunt", async () => {
  const server = await openLiveHunt();
  await pressControl("Pause");
  await advanceTime(300);

  await pressControl("Resume");
  await advanceTime(1000);

  expect(server.getRequests("POST /hunts/hunt-1/resume")).toEqual([]);
});

test("VoiceOver's escape gesture cancels a confirmation", async () => {
  await openLiveHunt();
  await pressControl("End");
  const [backdrop] = screen.container.queryAll(
    ({ props }) => "onAccessibilityEscape" in props,
  );

  await fireEvent(backdrop, "accessibilityEscape");

  expect(screen.queryByText("End this hunt?")).toBeNull();
});
