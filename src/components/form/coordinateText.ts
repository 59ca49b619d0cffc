import type { Coordinates } from "../../types/dependencies";
import { normalizeDigits, parseDecimal } from "../../utils/numbers";

export type CoordinateTexts = Record<keyof Coordinates, string>;

// "41.8827, -87.6233", as Google Maps copies a position.
const SIGNED_PAIR_PATTERN =
  /^\(?([-+−]?\d+[.,]\d+)°?[,;\s]+([-+−]?\d+[.,]\d+)°?\)?$/;
// "41.8827° N, 87.6233° W", as Apple Maps copies it.
const HEMISPHERE_PAIR_PATTERN =
  /^(\d+[.,]\d+)°?\s*([NS])[,;\s]+(\d+[.,]\d+)°?\s*([EW])$/;

/** Returns the two signed numbers of a position, or null if `text` is not a pair. */
export function splitCoordinatePair(text: string): CoordinateTexts | null {
  const pairText = normalizeDigits(text)
    .toUpperCase()
    .replace(
      HEMISPHERE_PAIR_PATTERN,
      (_, lat, latHemisphere, lng, lngHemisphere) =>
        `${latHemisphere === "S" ? "-" : ""}${lat} ${lngHemisphere === "W" ? "-" : ""}${lng}`,
    );
  const [, lat, lng] = SIGNED_PAIR_PATTERN.exec(pairText) ?? [];
  return lat && lng ? { lat, lng } : null;
}

/** Returns null unless both texts are numbers within their ranges. */
export function parseCoordinates(texts: CoordinateTexts): Coordinates | null {
  const lat = parseDecimal(texts.lat);
  const lng = parseDecimal(texts.lng);
  return lat !== null &&
    lng !== null &&
    Math.abs(lat) <= 90 &&
    Math.abs(lng) <= 180
    ? { lat, lng }
    : null;
}
