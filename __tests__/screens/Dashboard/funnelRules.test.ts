import {
  findLargestDropOff,
  hasFunnel,
} from "../../../src/screens/Dashboard/funnelRules";
import { buildFunnel } from "../../support/directorFactories";

test.each([
  ["the largest decrease, not the lowest count", [9, 4, 3], 2, 5],
  ["the first stop when most never complete it", [3, 2, 2], 1, 7],
  ["the earlier of two equal decreases", [10, 7, 4], 2, 3],
  ["a stop that participants skip", [9, 2, 9], 2, 7],
])(
  "the largest drop-off is %s",
  (_name, counts, order, lostParticipantCount) => {
    const dropOff = findLargestDropOff({
      visits: 10,
      funnel: buildFunnel(counts),
    });

    expect(dropOff).toMatchObject({ stop: { order }, lostParticipantCount });
  },
);

test("there is no drop-off when everyone completes every stop", () => {
  expect(
    findLargestDropOff({ visits: 10, funnel: buildFunnel([10, 10]) }),
  ).toBeUndefined();
});

test.each([
  ["nobody joined", { visits: 0, status: "ended" }],
  ["has not started", { visits: 5, status: "published" }],
])("a hunt that %s has no funnel", (_name, hunt) => {
  expect(hasFunnel(hunt)).toBe(false);
});
