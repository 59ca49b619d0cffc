import { Linking } from "react-native";
import type { AppDependencies } from "../../types/dependencies";

export function createLinkSubscriber(): AppDependencies["subscribeToLinks"] {
  // getInitialURL keeps returning the launch link, whose token works only once.
  let deliveredLaunchUrl: string | undefined;

  return function subscribeToLinks(listener) {
    let isSubscribed = true;
    Linking.getInitialURL().then((url) => {
      if (isSubscribed && url && url !== deliveredLaunchUrl) {
        deliveredLaunchUrl = url;
        listener(url);
      }
    });
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
