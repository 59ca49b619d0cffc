import { Platform } from "react-native";
import { getVersion } from "react-native-device-info";
import type { AppDependencies } from "../../types/dependencies";
import { getApiUrl, hasMapsKey } from "./configuration";
import DialogDateTimePicker from "./DialogDateTimePicker";
import GoogleMap from "./GoogleMap";
import { triggerHaptic } from "./haptics";
import InlineDateTimePicker from "./InlineDateTimePicker";
import { keychainTokenStorage } from "./keychainTokenStorage";
import { createLinkSubscriber } from "./links";
import { requestLocationPermission } from "./locationPermission";
import { shareCsv, shareText } from "./sharing";

export const nativeDependencies: Omit<AppDependencies, "cardReader"> = {
  apiUrl: getApiUrl(),
  appVersion: getVersion(),
  tokenStorage: keychainTokenStorage,
  MapView: hasMapsKey() ? GoogleMap : null,
  DateTimePicker:
    Platform.OS === "ios" ? InlineDateTimePicker : DialogDateTimePicker,
  requestLocationPermission,
  triggerHaptic,
  shareText,
  shareCsv,
  subscribeToLinks: createLinkSubscriber(),
};
