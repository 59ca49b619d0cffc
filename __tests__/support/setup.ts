import AsyncStorage from "@react-native-async-storage/async-storage";
import { setUpTests } from "react-native-reanimated";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-clipboard/clipboard", () =>
  require("@react-native-clipboard/clipboard/jest/clipboard-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

let consoleError;

beforeEach(async () => {
  await AsyncStorage.clear();
  consoleError = jest.spyOn(console, "error").mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  if (consoleError.mock.calls.length > 0) {
    throw new Error(`Unexpected console.error: ${consoleError.mock.calls[0]}`);
  }
});
