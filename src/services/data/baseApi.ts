import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { convertToApiError, type ApiError } from "./apiError";
import type { HttpClient, HttpRequest } from "./httpClient";

const sendQuery: BaseQueryFn<HttpRequest, unknown, ApiError> = async (
  request,
  { extra },
) => {
  const { httpClient } = extra as { httpClient: HttpClient };
  try {
    return { data: await httpClient.sendRequest(request) };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

/** generatedApi.ts injects the endpoints. Cached data shows at once and is always revalidated. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
