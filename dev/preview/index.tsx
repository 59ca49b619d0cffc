import { AppRegistry } from "react-native";
import App from "../../App";
import { name as appName } from "../../app.json";
import { previewDependencies } from "./previewDependencies";

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={previewDependencies} />
));
AppRegistry.runApplication(appName, {
  // @ts-expect-error react-native-web takes a DOM element as rootTag.
  rootTag: document.getElementById("root"),
});
