import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { useSaleQueueReplay } from "../../src/app/useSaleQueueReplay";
import { completeSignIn } from "../../src/store/authActions";
import { createStore } from "../../src/store/createStore";
import { selectQueuedEntries } from "../../src/store/saleQueueSlice";
import { createDependencies, TOKENS } from "./dependencies";
import { buildProfile } from "./factories";
import { createFakeSalesApi } from "./fakeSalesApi";
import { startFakeServer } from "./fakeServer";
import { advanceTime } from "./renderApp";

/** Runs the store and the replay hook without a screen, signed in as "staff-1". */
export async function launchSaleQueue(routes = {}) {
  const api = createFakeSalesApi();
  const server = startFakeServer({
    "GET /me": buildProfile(),
    ...api.routes,
    ...routes,
  });
  const dependencies = createDependencies();
  let store;
  let hook;

  /** Runs `action` as far as it gets without a delay. The result is updated when it settles. */
  async function dispatchAction(action) {
    const outcome = { status: "pending" };
    await act(async () => {
      Promise.allSettled([store.dispatch(action)]).then(([result]) =>
        Object.assign(outcome, result),
      );
    });
    await advanceTime(50);
    return outcome;
  }

  async function restartApp() {
    await hook?.unmount();
    jest.clearAllTimers();
    store = createStore(dependencies).store;
    hook = await renderHook(useSaleQueueReplay, {
      wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
    });
    await dispatchAction(completeSignIn(TOKENS));
  }

  await restartApp();
  return {
    api,
    server,
    cardReader: dependencies.cardReader,
    advanceTime,
    dispatchAction,
    restartApp,
    restoreServer: () => Object.assign(server.routes, api.routes),
    getEntries: () => selectQueuedEntries(store.getState()),
    getReceipts: () => store.getState().saleQueue.receipts,
    getSaleRequests: () =>
      server.getRequests("POST /sales").map(({ body }) => body),
  };
}
