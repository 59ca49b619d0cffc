import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import App from "./App";
import { name as appName } from "./app.json";
import { createExternalTerminalCardReader } from "./src/components/sales/ExternalTerminalCardReader";
import { nativeDependencies } from "./src/services/native/nativeDependencies";

const dependencies = {
  ...nativeDependencies,
  cardReader: createExternalTerminalCardReader(),
};

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={dependencies} />
));
