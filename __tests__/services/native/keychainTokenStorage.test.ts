import AsyncStorage from "@react-native-async-storage/async-storage";
import { getGenericPassword, setGenericPassword } from "react-native-keychain";
import { keychainTokenStorage } from "../../../src/services/native/keychainTokenStorage";
import { TOKENS } from "../../support/dependencies";

const mockKeychain = new Map();

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AfterFirstUnlockThisDeviceOnly",
  },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
  ),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

const { readTokens, writeTokens, clearTokens } = keychainTokenStorage;

beforeEach(() => writeTokens(TOKENS));

test("written tokens are read back", async () => {
  expect(await readTokens()).toEqual(TOKENS);
});

test("tokens are readable only on this device, after its first unlock", () => {
  const [, , options] = setGenericPassword.mock.lastCall;

  expect(options.accessible).toBe("AfterFirstUnlockThisDeviceOnly");
});

test("cleared tokens read as null", async () => {
  await clearTokens();

  expect(await readTokens()).toBeNull();
});

test("tokens from a previous installation are deleted", async () => {
  await AsyncStorage.clear();

  expect(await readTokens()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test("a failed write does not expose tokens from a previous installation", async () => {
  await AsyncStorage.clear();
  setGenericPassword.mockRejectedValueOnce(new Error("keychain is locked"));

  await expect(writeTokens(TOKENS)).rejects.toThrow("keychain is locked");

  expect(await readTokens()).toBeNull();
});

test("a keychain read error rejects and keeps the tokens", async () => {
  getGenericPassword.mockRejectedValueOnce(new Error("keychain is locked"));

  await expect(readTokens()).rejects.toThrow("keychain is locked");

  expect(await readTokens()).toEqual(TOKENS);
});
