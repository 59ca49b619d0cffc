import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import GoogleMap from "../../../src/services/native/GoogleMap";

jest.mock("react-native-maps", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props) => <View testID="map" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
  };
});

const MARKER = {
  id: "stop-1",
  label: "Fountain",
  lat: 41.8,
  lng: -87.6,
  content: <Text>1</Text>,
};

function buildMap(overrides = {}) {
  return (
    <GoogleMap
      region={{ lat: 41, lng: -87, latDelta: 0.1, lngDelta: 0.2 }}
      markers={[MARKER]}
      isDark={false}
      showsUserLocation={false}
      {...overrides}
    />
  );
}

test("the map shows the region", async () => {
  await render(buildMap());

  expect(screen.getByTestId("map")).toHaveProp("region", {
    latitude: 41,
    longitude: -87,
    latitudeDelta: 0.1,
    longitudeDelta: 0.2,
  });
});

test("a marker with no radius draws only its content", async () => {
  await render(buildMap());

  expect(screen.getByTestId("marker")).toHaveTextContent("1");
  expect(screen.queryByTestId("circle")).toBeNull();
});

test("a marker with a radius has a circle", async () => {
  await render(buildMap({ markers: [{ ...MARKER, radiusM: 50 }] }));

  expect(screen.getByTestId("circle").props).toMatchObject({
    center: { latitude: 41.8, longitude: -87.6 },
    radius: 50,
  });
});

test.each([
  ["press", "map"],
  ["poiClick", "map"],
  ["dragEnd", "marker"],
])("%s on the %s selects its coordinates", async (eventName, testId) => {
  const onSelectCoordinates = jest.fn();
  await render(buildMap({ onSelectCoordinates }));

  await fireEvent(screen.getByTestId(testId), eventName, {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onSelectCoordinates).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test("a marker is draggable only with onSelectCoordinates", async () => {
  await render(buildMap());
  expect(screen.getByTestId("marker")).toHaveProp("draggable", false);

  await screen.rerender(buildMap({ onSelectCoordinates: jest.fn() }));
  expect(screen.getByTestId("marker")).toHaveProp("draggable", true);
});

test("a change to the dark theme mounts a new dark map", async () => {
  await render(buildMap());
  const lightMap = screen.getByTestId("map");

  await screen.rerender(buildMap({ isDark: true }));

  expect(lightMap).not.toBeOnTheScreen();
  expect(screen.getByTestId("map")).toHaveProp("userInterfaceStyle", "dark");
});
