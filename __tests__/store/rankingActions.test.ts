import { rankingApi } from "../../src/services/realtime/rankingApi";
import { createStore } from "../../src/store/createStore";
import { applyLiveMessages } from "../../src/store/rankingActions";
import {
  createDependencies,
  createTokenStorage,
  TOKENS,
} from "../support/dependencies";
import { buildPage } from "../support/factories";
import { startFakeServer } from "../support/fakeServer";
import {
  buildCompletionMessage,
  buildParticipant,
} from "../support/trackerFactories";

const { listParticipants } = rankingApi.endpoints;

test("a message that precedes the first response is applied after it", async () => {
  const huntId = "hunt-1";
  const first = buildParticipant({ id: "a" });
  const second = buildParticipant({ id: "b" });
  const message = buildCompletionMessage(second, { xpTotal: 50 });
  const response = Promise.withResolvers();
  startFakeServer({ "GET /hunts/hunt-1/participants": () => response.promise });
  const { store } = createStore(
    createDependencies({ tokenStorage: createTokenStorage(TOKENS) }),
  );
  const getRanking = () =>
    listParticipants.select({ huntId })(store.getState()).data?.items;
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(listParticipants.initiate({ huntId }));

  const update = store.dispatch(applyLiveMessages(huntId, [message], false));
  expect(getRanking()).toBeUndefined();
  response.resolve(buildPage([first, second]));
  await update;

  expect(getRanking()).toEqual([message.participant, first]);
});
