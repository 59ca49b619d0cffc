import type { Coordinates, MapRegion } from "../types/dependencies";

const MINIMUM_DELTA_DEGREES = 0.003;
const MARGIN_FACTOR = 1.6;
const WORLD_REGION: MapRegion = {
  lat: 20,
  lng: 0,
  latDelta: 100,
  lngDelta: 180,
};

function getCenterAndDelta(values: number[]): [number, number] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return [
    (minimum + maximum) / 2,
    Math.max((maximum - minimum) * MARGIN_FACTOR, MINIMUM_DELTA_DEGREES),
  ];
}

/** Returns a region that shows all of `points` with a margin. */
export function getEnclosingRegion(points: Coordinates[]): MapRegion {
  if (points.length === 0) {
    return WORLD_REGION;
  }
  const [lat, latDelta] = getCenterAndDelta(points.map((point) => point.lat));
  const [lng, lngDelta] = getCenterAndDelta(points.map((point) => point.lng));
  return { lat, lng, latDelta, lngDelta };
}
