import { mergeRanking } from "../../../src/services/realtime/ranking";
import { buildParticipant } from "../../support/trackerFactories";

test.each([
  [
    "more XP",
    { xpTotal: 100, xpReachedAt: "2027-01-01T18:00:00Z" },
    { xpTotal: 50 },
  ],
  [
    "the same XP reached earlier",
    { xpReachedAt: "2027-01-01T10:00:00Z" },
    { xpReachedAt: "2027-01-01T10:10:00Z" },
  ],
  [
    "the same XP reached a microsecond earlier",
    { xpReachedAt: "2027-01-01T10:00:00.000001Z" },
    { xpReachedAt: "2027-01-01T10:00:00.000002Z" },
  ],
  [
    "the same XP reached on the whole second",
    { xpReachedAt: "2027-01-01T10:00:00Z" },
    { xpReachedAt: "2027-01-01T10:00:00.500000Z" },
  ],
  [
    "an earlier join time",
    { joinedAt: "2027-01-01T09:00:00Z" },
    { joinedAt: "2027-01-01T09:30:00Z" },
  ],
  ["a lower id", { id: "0" }, { id: "1" }],
])(
  "the participant with %s ranks first",
  (_name, firstFields, secondFields) => {
    const first = buildParticipant({ id: "b", ...firstFields });
    const second = buildParticipant({ id: "a", ...secondFields });

    expect(mergeRanking([], [first, second])).toEqual([first, second]);
    expect(mergeRanking([], [second, first])).toEqual([first, second]);
  },
);

describe("with three participants", () => {
  const ranking = [
    buildParticipant({ id: "a", xpTotal: 30, version: 2 }),
    buildParticipant({ id: "b", xpTotal: 20, version: 2 }),
    buildParticipant({ id: "c", xpTotal: 10, version: 2 }),
  ];
  const [first, second, third] = ranking;

  test("a completion moves its participant up", () => {
    const update = { ...third, xpTotal: 25, version: 3 };

    expect(mergeRanking(ranking, [update])).toEqual([first, update, second]);
  });

  test("a revocation moves its participant down", () => {
    const update = { ...first, xpTotal: 0, version: 3 };

    expect(mergeRanking(ranking, [update])).toEqual([second, third, update]);
  });

  test.each([
    ["duplicate", 2],
    ["stale", 1],
  ])("a %s update returns the same array", (_name, version) => {
    expect(mergeRanking(ranking, [{ ...third, version }])).toBe(ranking);
  });

  test("the highest version in a reordered batch applies", () => {
    const older = { ...third, xpTotal: 15, version: 3 };
    const newer = { ...third, xpTotal: 90, version: 4 };

    expect(mergeRanking(ranking, [newer, older])).toEqual([
      newer,
      first,
      second,
    ]);
  });

  test("an unchanged participant keeps their identity", () => {
    const updates = [{ ...first }, { ...third, version: 3 }];

    expect(mergeRanking(ranking, updates)[0]).toBe(first);
  });
});
