import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import App from "./App";
import { name as appName } from "./app.json";
import { nativeDependencies } from "./src/services/native/nativeDependencies";

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={nativeDependencies} />
));
