import type { FormErrors } from "../../components/form/ApiForm";
import {
  validateDecimal,
  validateRequired,
} from "../../components/form/validators";
import type {
  CreateLocationRequest,
  LocationResponse,
} from "../../services/data/generatedApi";
import { requireValue } from "../../utils/assertions";
import { parseDecimal } from "../../utils/numbers";
import type { Option } from "../../utils/options";

export type LocationValues = Record<keyof CreateLocationRequest, string>;

export function getLocationValues(
  location: LocationResponse | undefined,
): LocationValues {
  const {
    name = "",
    lat = "",
    lng = "",
    timezone = "",
    currency = "",
  } = location ?? {};
  return { name, lat: String(lat), lng: String(lng), timezone, currency };
}

export function validateLocationValues(
  values: LocationValues,
): FormErrors<LocationValues> {
  return {
    name: validateRequired(values.name),
    lat: validateDecimal(values.lat),
    lng: validateDecimal(values.lng),
    timezone: validateRequired(values.timezone),
    currency: validateRequired(values.currency),
  };
}

export function buildLocationRequest(
  values: LocationValues,
): CreateLocationRequest {
  return {
    ...values,
    lat: requireValue(parseDecimal(values.lat), "lat"),
    lng: requireValue(parseDecimal(values.lng), "lng"),
  };
}

/** Moves the options of `usedValues` to the start, and keeps the order otherwise. */
export function sortUsedOptionsFirst(
  options: Option<string>[],
  usedValues: string[],
): Option<string>[] {
  return [
    ...options.filter(({ value }) => usedValues.includes(value)),
    ...options.filter(({ value }) => !usedValues.includes(value)),
  ];
}
