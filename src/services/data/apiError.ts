import { isAxiosError } from "axios";

/** A serializable request failure. `status` is null when no response arrived. */
export type ApiError = {
  status: number | null;
  code: string;
  message: string;
  fields?: Record<string, string>;
};

const GATEWAY_STATUSES = [502, 503, 504];

export const UNREACHABLE_ERROR: ApiError = {
  status: null,
  code: "server_unreachable",
  message: "Can't reach Huntdesk. Check your connection and try again.",
};

const UNEXPECTED_ERROR: ApiError = {
  status: null,
  code: "unexpected_error",
  message: "Something went wrong. Try again.",
};

function isErrorBody(value: unknown): value is Omit<ApiError, "status"> {
  return (
    typeof value === "object" &&
    value !== null &&
    !(value instanceof Error) &&
    "code" in value &&
    "message" in value
  );
}

/** Converts anything that a request can throw. The result's message is fit to show. */
export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return isErrorBody(error) ? { status: null, ...error } : UNEXPECTED_ERROR;
  }
  if (!error.response?.status) {
    return UNREACHABLE_ERROR;
  }
  // A body in another format comes from a proxy or a captive portal, not from the API.
  const { data, status } = error.response;
  return isErrorBody(data) ? { ...data, status } : UNREACHABLE_ERROR;
}

export function isServerUnreachable({ code, status }: ApiError): boolean {
  return (
    code === UNREACHABLE_ERROR.code || GATEWAY_STATUSES.includes(status ?? 0)
  );
}

/** True if the server answered and changed nothing. Any other failure has an unknown outcome. */
export function isRefusal({ status }: ApiError): boolean {
  return status !== null && status >= 400 && status < 500;
}
