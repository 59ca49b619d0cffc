import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  createTelemetryClient,
  MAX_ERROR_COUNT,
  MAX_SCREEN_VIEW_COUNT,
} from "../../../src/services/telemetry/telemetryClient";
import { createDependencies } from "../../support/dependencies";
import {
  ErrorReply,
  NO_RESPONSE,
  startFakeServer,
} from "../../support/fakeServer";

const ROUTE = "POST /telemetry";

function startClient(reply = null) {
  const server = startFakeServer({ [ROUTE]: reply });
  return {
    client: createTelemetryClient(createDependencies()),
    getBatches: () => server.getRequests(ROUTE).map(({ body }) => body),
  };
}

test("an empty buffer sends no request", async () => {
  const { client, getBatches } = startClient();

  await client.sendBatch();

  expect(getBatches()).toEqual([]);
});

test.each([
  ["an accepted batch is not sent again", null, ["More"]],
  ["a refused batch is dropped", new ErrorReply(429, "rate_limited"), ["More"]],
  ["an unanswered batch joins the next one", NO_RESPONSE, ["Hunts", "More"]],
])("%s", async (_name, reply, expectedScreenViews) => {
  const { client, getBatches } = startClient(reply);
  client.recordScreenView("Hunts");
  await client.sendBatch();

  client.recordScreenView("More");
  await client.sendBatch();

  expect(getBatches()[1].screenViews).toEqual(expectedScreenViews);
});

test("a view that is recorded during a request goes in the next batch", async () => {
  const { client, getBatches } = startClient(() =>
    client.recordScreenView("More"),
  );
  client.recordScreenView("Hunts");
  await client.sendBatch();

  await client.sendBatch();

  expect(getBatches()[1].screenViews).toEqual(["More"]);
});

test("concurrent calls send one batch", async () => {
  const { client, getBatches } = startClient();
  client.recordScreenView("Hunts");

  await Promise.all([client.sendBatch(), client.sendBatch()]);

  expect(getBatches()).toHaveLength(1);
});

test("events above the batch limits are dropped", async () => {
  const { client, getBatches } = startClient();
  for (let index = 0; index <= MAX_SCREEN_VIEW_COUNT; index++) {
    client.recordScreenView("Hunts");
    await client.recordError(new Error());
  }

  await client.sendBatch();

  expect(getBatches()[0].screenViews).toHaveLength(MAX_SCREEN_VIEW_COUNT);
  expect(getBatches()[0].errors).toHaveLength(MAX_ERROR_COUNT);
});

test("a sent error is not sent again by the next launch", async () => {
  const firstClient = startClient().client;
  await firstClient.recordError(new Error());
  await firstClient.sendBatch();
  const { client, getBatches } = startClient();

  await client.sendBatch();

  expect(getBatches()).toEqual([]);
});

test("an error is still sent when the storage fails", async () => {
  const { client, getBatches } = startClient();
  jest
    .spyOn(AsyncStorage, "setItem")
    .mockRejectedValueOnce(new Error("ENOSPC"));
  await client.recordError(new RangeError());

  await client.sendBatch();

  expect(getBatches()[0].errors).toMatchObject([{ errorType: "RangeError" }]);
});
