import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  buildHunt,
  buildLocation,
  buildPage,
  buildStop,
} from "../../support/factories";
import { ErrorReply } from "../../support/fakeServer";
import { fillField, pressControl, renderApp } from "../../support/renderApp";

const CREATE_STOP = "POST /hunts/hunt-1/stops";

async function openNewStop(dependencies = {}) {
  const hunt = buildHunt({ status: "draft" });
  const { server } = await renderApp({
    dependencies,
    routes: {
      "GET /hunts": buildPage([hunt]),
      "GET /hunts/hunt-1": hunt,
      "GET /hunts/hunt-1/stops": buildPage(),
      "GET /locations": buildPage([buildLocation()]),
      [CREATE_STOP]: buildStop(),
    },
  });
  await pressControl(/Loop Landmarks/);
  await pressControl("Add stop");
  await fillField("Title", "Navy Pier");
  return server;
}

async function tapMap() {
  await fireEvent(screen.getByTestId("map"), "selectCoordinates", {
    lat: 41.8917,
    lng: -87.6079,
  });
}

async function saveAndGetBody(server) {
  await pressControl("Save");
  await screen.findByText("Stop saved");
  return server.getRequests(CREATE_STOP)[0].body;
}

test("a tap on the map places the stop with the default radius", async () => {
  const server = await openNewStop();

  await tapMap();

  expect(await saveAndGetBody(server)).toMatchObject({
    lat: 41.8917,
    lng: -87.6079,
    radiusM: 50,
  });
});

test("the radius slider redraws the circle", async () => {
  await openNewStop();
  await tapMap();

  await fireEvent(
    screen.getByLabelText("Radius in metres"),
    "valueChange",
    200,
  );

  expect(screen.getByTestId("map").props.markers[0].radiusM).toBe(200);
});

test("a pasted coordinate pair fills both fields when there is no map", async () => {
  const server = await openNewStop({ MapView: null });

  await fillField("Latitude", "41.8917, -87.6079");

  expect(await saveAndGetBody(server)).toMatchObject({
    lat: 41.8917,
    lng: -87.6079,
  });
});

test("a coordinate pair typed key by key fills both fields", async () => {
  const server = await openNewStop();

  for (const key of "41.8917, -87.6079") {
    await fillField(
      "Latitude",
      screen.getByLabelText("Latitude").props.value + key,
    );
  }

  expect(await saveAndGetBody(server)).toMatchObject({
    lat: 41.8917,
    lng: -87.6079,
  });
});

test("a field with a coordinate pair shows its own number after a blur", async () => {
  await openNewStop();
  await fillField("Latitude", "41.8917, -87.6079");

  await fireEvent(screen.getByLabelText("Latitude"), "blur");

  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("41.8917");
});

test.each([true, false])(
  "the position marker follows the permission result %s",
  async (isGranted) => {
    await openNewStop({ requestLocationPermission: async () => isGranted });

    await waitFor(() =>
      expect(screen.getByTestId("map")).toHaveProp(
        "showsUserLocation",
        isGranted,
      ),
    );
  },
);

test("the first field error is repeated beside Save", async () => {
  await openNewStop();

  await pressControl("Save");

  expect(
    await screen.findByText("Latitude: This field is required"),
  ).toBeVisible();
});

test("a server error that belongs to no field is shown and announced", async () => {
  const message = "A hunt can have at most 200 stops";
  const server = await openNewStop();
  server.routes[CREATE_STOP] = new ErrorReply(422, "invalid_input", message, {
    stops: message,
  });
  await tapMap();

  await pressControl("Save");

  expect(await screen.findByText(message)).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    message,
  );
});
