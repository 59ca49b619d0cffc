import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

type Options = {
  apiUrl: string;
  onDisconnect: () => void;
  /** The device has a connection again, or its reachability is unknown. */
  onConnect: () => void;
  onForegroundChange: (isForeground: boolean) => void;
};

/** Reports changes of the device's connection and of the app's visibility until stopped. */
export function startConnectionMonitor({
  apiUrl,
  onDisconnect,
  onConnect,
  onForegroundChange,
}: Options): () => void {
  // The default probe calls Google. configure() drops existing listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  const removeNetInfoListener = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      if (isConnected === false || isInternetReachable === false) {
        onDisconnect();
      } else {
        onConnect();
      }
    },
  );
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") {
      NetInfo.refresh();
    }
    onForegroundChange(state === "active");
  });

  return () => {
    removeNetInfoListener();
    appStateSubscription.remove();
  };
}
