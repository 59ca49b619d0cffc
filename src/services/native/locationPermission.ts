import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from "react-native-permissions";

// Android reports a refused permission and a never-requested one with the same status.
const REFUSAL_KEY = "locationPermissionRefused";

function getLocationPermissions(): Permission[] {
  // Android 12 and later ignore a request for the fine location alone.
  return Platform.OS === "ios"
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

function includesStatus(
  statuses: Record<string, PermissionStatus>,
  status: PermissionStatus,
): boolean {
  return Object.values(statuses).includes(status);
}

/** Never rejects. After one refusal, only the system settings can grant the permission. */
export async function requestLocationPermission(): Promise<boolean> {
  const permissions = getLocationPermissions();
  try {
    if (includesStatus(await checkMultiple(permissions), RESULTS.GRANTED)) {
      return true;
    }
    if ((await AsyncStorage.getItem(REFUSAL_KEY)) !== null) {
      return false;
    }
    const statuses = await requestMultiple(permissions);
    const isGranted = includesStatus(statuses, RESULTS.GRANTED);
    // With UNAVAILABLE, the system showed no prompt.
    if (!isGranted && !includesStatus(statuses, RESULTS.UNAVAILABLE)) {
      await AsyncStorage.setItem(REFUSAL_KEY, "true");
    }
    return isGranted;
  } catch {
    return false;
  }
}
