jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-device-info", () => ({ getVersion: () => "1.2.3" }));
jest.mock("react-native-haptic-feedback", () => ({}));
jest.mock("react-native-keychain", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-permissions", () => ({}));
jest.mock("react-native-share", () => ({}));

const API_URL = "https://api.huntdesk.example";

/** Evaluates the module as a launch of the app does. */
function loadDependencies({ config = {}, platform = "ios", isDebug = false }) {
  jest.resetModules();
  jest.doMock("react-native-config", () => ({ API_URL, ...config }));
  jest.replaceProperty(require("react-native").Platform, "OS", platform);
  jest.replaceProperty(globalThis, "__DEV__", isDebug);
  return require("../../../src/services/native/nativeDependencies")
    .nativeDependencies;
}

test.each([undefined, "", "https://", "http://api.huntdesk.example"])(
  "a release build refuses the API_URL %p",
  (apiUrl) => {
    expect(() => loadDependencies({ config: { API_URL: apiUrl } })).toThrow(
      `API_URL must start with https://, got "${apiUrl ?? ""}"`,
    );
  },
);

test("a debug build accepts an http API_URL", () => {
  const config = { API_URL: "http://127.0.0.1:8000" };

  const { apiUrl } = loadDependencies({ config, isDebug: true });

  expect(apiUrl).toBe("http://127.0.0.1:8000");
});

test("a trailing slash and whitespace are removed from API_URL", () => {
  const config = { API_URL: `${API_URL}/\r` };

  expect(loadDependencies({ config }).apiUrl).toBe(API_URL);
});

describe.each([
  ["ios", "GOOGLE_MAPS_IOS_KEY", "GOOGLE_MAPS_ANDROID_KEY"],
  ["android", "GOOGLE_MAPS_ANDROID_KEY", "GOOGLE_MAPS_IOS_KEY"],
])("on %s", (platform, keyName, otherKeyName) => {
  test(`${keyName} enables the map`, () => {
    const config = { [keyName]: "key" };

    const { MapView } = loadDependencies({ config, platform });

    expect(MapView.name).toBe("GoogleMap");
  });

  test(`an empty ${keyName} disables the map`, () => {
    const config = { [keyName]: "", [otherKeyName]: "key" };

    expect(loadDependencies({ config, platform }).MapView).toBeNull();
  });
});

test.each([
  ["ios", "InlineDateTimePicker"],
  ["android", "DialogDateTimePicker"],
])("%s uses %s", (platform, expectedName) => {
  expect(loadDependencies({ platform }).DateTimePicker.name).toBe(expectedName);
});
