import { Platform } from "react-native";
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from "react-native-permissions";
import { requestLocationPermission } from "../../../src/services/native/locationPermission";

jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock"),
);

const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

function mockStatus(permissionFunction, status) {
  permissionFunction.mockResolvedValue({ [LOCATION_WHEN_IN_USE]: status });
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "ios");
  requestMultiple.mockReset();
  mockStatus(checkMultiple, "denied");
});

test.each([
  ["granted", true],
  ["denied", false],
  ["blocked", false],
  ["unavailable", false],
])("the status %s resolves to %p", async (status, expectedResult) => {
  mockStatus(requestMultiple, status);

  expect(await requestLocationPermission()).toBe(expectedResult);
  expect(requestMultiple).toHaveBeenCalledWith([LOCATION_WHEN_IN_USE]);
});

test.each(["denied", "blocked"])(
  "a %s permission is not requested again",
  async (status) => {
    mockStatus(requestMultiple, status);

    await requestLocationPermission();
    await requestLocationPermission();

    expect(requestMultiple).toHaveBeenCalledTimes(1);
  },
);

test("an expired one-time grant is requested again", async () => {
  mockStatus(requestMultiple, "granted");

  await requestLocationPermission();
  await requestLocationPermission();

  expect(requestMultiple).toHaveBeenCalledTimes(2);
});

test("the status unavailable does not count as a refusal", async () => {
  mockStatus(requestMultiple, "unavailable");
  await requestLocationPermission();

  mockStatus(requestMultiple, "granted");

  expect(await requestLocationPermission()).toBe(true);
});

test("a grant in the system settings overrides an earlier refusal", async () => {
  mockStatus(requestMultiple, "blocked");
  await requestLocationPermission();

  mockStatus(checkMultiple, "granted");

  expect(await requestLocationPermission()).toBe(true);
});

test("the approximate location is sufficient on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const statuses = {
    [ACCESS_FINE_LOCATION]: "denied",
    [ACCESS_COARSE_LOCATION]: "granted",
  };
  requestMultiple.mockResolvedValue(statuses);

  expect(await requestLocationPermission()).toBe(true);
  expect(requestMultiple).toHaveBeenCalledWith(Object.keys(statuses));
});

test("a native error resolves to false", async () => {
  requestMultiple.mockRejectedValue(new Error("no current activity"));

  expect(await requestLocationPermission()).toBe(false);
});
