import {
  MAX_CACHE_LENGTH,
  selectPersistedQueries,
} from "../../src/store/readCache";

function buildLargeQuery(endpointName: string, fulfilledTimeStamp: number) {
  return {
    endpointName,
    fulfilledTimeStamp,
    status: "fulfilled",
    data: "x".repeat(MAX_CACHE_LENGTH / 2),
  };
}

test.each(["pending", "rejected"])(
  "the last data of a %s query is stored as fulfilled",
  (status) => {
    expect(
      selectPersistedQueries({ hunts: { status, data: [1], error: {} } }),
    ).toEqual({ hunts: { status: "fulfilled", data: [1] } });
  },
);

test("a query without data is not stored", () => {
  expect(selectPersistedQueries({ hunts: { status: "pending" } })).toEqual({});
});

test("the newest query is kept when both do not fit", () => {
  const queries = {
    older: buildLargeQuery("getHunt", 1),
    newer: buildLargeQuery("getHunt", 2),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(["newer"]);
});
