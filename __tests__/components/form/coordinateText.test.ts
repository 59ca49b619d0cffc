import {
  parseCoordinates,
  splitCoordinatePair,
} from "../../../src/components/form/coordinateText";

test.each([
  ["41.88, -87.62", 41.88, -87.62],
  [" (41.88,-87.62)\n", 41.88, -87.62],
  ["41.88 −87.62", 41.88, -87.62],
  ["41,88, -87,62", 41.88, -87.62],
  ["41,88; -87,62", 41.88, -87.62],
  ["41.88° N, 87.62° W", 41.88, -87.62],
  ["33,86°S 151,21°E", -33.86, 151.21],
])("%j is the position %d, %d", (text, lat, lng) => {
  expect(parseCoordinates(splitCoordinatePair(text))).toEqual({ lat, lng });
});

test.each(["41,88", "-87.62", "41.88, -87.62, 15.5", "87.62° W, 41.88° N"])(
  "%j is not a pair",
  (text) => {
    expect(splitCoordinatePair(text)).toBeNull();
  },
);
