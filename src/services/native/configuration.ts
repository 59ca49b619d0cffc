import { Platform } from "react-native";
import Config from "react-native-config";

/** Returns API_URL without a trailing slash. Throws unless it uses https, or http in a debug build. */
export function getApiUrl(): string {
  const apiUrl = Config.API_URL?.trim() ?? "";
  const prefixes = __DEV__ ? ["https://", "http://"] : ["https://"];
  const baseUrl = apiUrl.replace(/\/+$/, "");
  if (!prefixes.some((prefix) => baseUrl.startsWith(prefix))) {
    throw new Error(
      `API_URL must start with ${prefixes.join(" or ")}, got "${apiUrl}": set it in .env and rebuild the app`,
    );
  }
  return baseUrl;
}

export function hasMapsKey(): boolean {
  const key =
    Platform.OS === "ios"
      ? Config.GOOGLE_MAPS_IOS_KEY
      : Config.GOOGLE_MAPS_ANDROID_KEY;
  return Boolean(key?.trim());
}
