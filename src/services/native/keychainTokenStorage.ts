import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import type { Tokens, TokenStorage } from "../../types/dependencies";

const KEYCHAIN_ITEM = { service: "com.huntdesk.staff.tokens" };

// Uninstalling removes this marker, but iOS keeps the keychain item.
const INSTALLATION_MARKER_KEY = "installationMarker";

async function readTokens(): Promise<Tokens | null> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await clearTokens();
    return null;
  }
  const credentials = await getGenericPassword(KEYCHAIN_ITEM);
  return credentials ? JSON.parse(credentials.password) : null;
}

async function writeTokens(tokens: Tokens): Promise<void> {
  await setGenericPassword("tokens", JSON.stringify(tokens), {
    ...KEYCHAIN_ITEM,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, "true");
}

async function clearTokens(): Promise<void> {
  await resetGenericPassword(KEYCHAIN_ITEM);
}

export const keychainTokenStorage: TokenStorage = {
  readTokens,
  writeTokens,
  clearTokens,
};
