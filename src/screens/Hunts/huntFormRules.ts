import type { FormErrors } from "../../components/form/ApiForm";
import {
  validateMoney,
  validateRequired,
  validateWholeNumber,
} from "../../components/form/validators";
import type {
  CreateHuntRequest,
  HuntDetailResponse,
  LocationResponse,
  UpdateHuntRequest,
} from "../../services/data/generatedApi";
import { requireValue } from "../../utils/assertions";
import { getChangedValues } from "../../utils/changedValues";
import { formatMoneyInput, parseMoney } from "../../utils/money";
import { parseWholeNumber } from "../../utils/numbers";
import {
  buildScheduleRequest,
  getDefaultSchedule,
  getScheduleValues,
  validateSchedule,
  type ScheduleValues,
} from "./scheduleRules";

export type HuntValues = ScheduleValues & {
  name: string;
  description: string;
  locationId: string;
  capacity: string;
  /** The typed amount in major units; named after the request field that it becomes. */
  priceCents: string;
  conciergeIds: string[];
};

// The server's limit, whose own message is in minor units.
const MAX_PRICE_CENTS = 100_000_000;

export function getNewHuntValues(locations: LocationResponse[]): HuntValues {
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  return {
    ...getDefaultSchedule(onlyLocation?.timezone ?? "UTC"),
    name: "",
    description: "",
    locationId: onlyLocation?.id ?? "",
    capacity: "",
    priceCents: "",
    conciergeIds: [],
  };
}

export function getHuntValues(hunt: HuntDetailResponse): HuntValues {
  return {
    ...getScheduleValues(hunt),
    name: hunt.name,
    description: hunt.description,
    locationId: hunt.locationId,
    capacity: String(hunt.capacity),
    priceCents: formatMoneyInput(hunt.priceCents, hunt),
    conciergeIds: hunt.concierges.map(({ id }) => id),
  };
}

export function validateHuntValues(
  values: HuntValues,
  location: LocationResponse | undefined,
): FormErrors<HuntValues> {
  return {
    ...(location && validateSchedule(values, location.timezone)),
    name: validateRequired(values.name),
    locationId: location ? undefined : "Choose a location",
    capacity: validateWholeNumber(values.capacity),
    priceCents: location
      ? validateMoney(values.priceCents, location, MAX_PRICE_CENTS)
      : validateRequired(values.priceCents),
  };
}

export function buildCreateRequest(
  values: HuntValues,
  location: LocationResponse,
): CreateHuntRequest {
  return {
    ...values,
    ...buildScheduleRequest(values, location.timezone),
    capacity: requireValue(parseWholeNumber(values.capacity), "capacity"),
    priceCents: requireValue(
      parseMoney(values.priceCents, location),
      "priceCents",
    ),
  };
}

/** Sends only the changed fields: the form holds times without their seconds. */
export function buildUpdateRequest(
  values: HuntValues,
  location: LocationResponse,
  hunt: HuntDetailResponse,
): UpdateHuntRequest {
  const changedValues = getChangedValues(values, getHuntValues(hunt));
  // Another location gives the same texts another zone and currency.
  const hasMoved = values.locationId !== hunt.locationId;
  const changes = Object.entries(buildCreateRequest(values, location)).filter(
    ([name]) => hasMoved || name in changedValues,
  );
  return { ...Object.fromEntries(changes), version: hunt.version };
}
