import { Linking } from "react-native";
import { createLinkSubscriber } from "../../../src/services/native/links";

const LINK = "huntdesk://sso?token=first";

const listener = jest.fn();
const removeSubscription = jest.fn();
let subscribeToLinks;

async function subscribeAfterLaunch(launchUrl) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const unsubscribe = subscribeToLinks(listener);
  await jest.runAllTimersAsync();
  return unsubscribe;
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.addEventListener.mockReturnValue({ remove: removeSubscription });
  subscribeToLinks = createLinkSubscriber();
});

test("the link that launched the app is delivered once", async () => {
  await subscribeAfterLaunch(LINK);
  await subscribeAfterLaunch(LINK);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test("the launch link of a new Android activity is delivered", async () => {
  await subscribeAfterLaunch(LINK);
  await subscribeAfterLaunch("huntdesk://sso?token=second");

  expect(listener).toHaveBeenLastCalledWith("huntdesk://sso?token=second");
});

test("a subscriber that is removed early does not consume the launch link", async () => {
  Linking.getInitialURL.mockResolvedValue(LINK);
  const unsubscribe = subscribeToLinks(jest.fn());
  unsubscribe();

  await subscribeAfterLaunch(LINK);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test("a link opened while the app runs is delivered", async () => {
  await subscribeAfterLaunch(null);
  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

  handleUrlEvent({ url: LINK });

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test("unsubscribing removes the event subscription", async () => {
  const unsubscribe = await subscribeAfterLaunch(null);

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
