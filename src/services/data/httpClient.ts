import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import type { Tokens, TokenStorage } from "../../types/dependencies";
import { createTokenManager, type TokenManager } from "../auth/tokenManager";
import { measureClockOffset } from "../network/clockOffset";
import {
  convertToApiError,
  isServerUnreachable,
  UNREACHABLE_ERROR,
  type ApiError,
} from "./apiError";

export type HttpRequest = {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  responseType?: AxiosRequestConfig["responseType"];
  /** Replaces REQUEST_TIMEOUT_MS. */
  timeoutMs?: number;
  /** Sends no access token. Routes under /auth/ never get one. */
  isAnonymous?: boolean;
};

export type HttpClient = {
  /** Resolves to the response body. */
  sendRequest: <Body>(request: HttpRequest) => Promise<Body>;
  tokenManager: TokenManager;
};

type Options = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  onReachabilityChange: (isReachable: boolean) => void;
  onAccessLost: (error: ApiError) => void;
  onClockOffset?: (offsetMs: number) => void;
};

const REQUEST_TIMEOUT_MS = 15_000;

/** With responseType "blob", axios leaves the JSON body of an error response as a Blob. */
async function decodeBlobErrorBody(error: unknown): Promise<void> {
  if (isAxiosError(error) && error.response?.data instanceof Blob) {
    // React Native's Blob has no text(). A body that is not JSON comes from a proxy.
    error.response.data = await new Response(error.response.data)
      .json()
      .catch(() => null);
  }
}

export function createHttpClient({
  apiUrl,
  tokenStorage,
  onReachabilityChange,
  onAccessLost,
  onClockOffset,
}: Options): HttpClient {
  const axiosInstance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });
  const tokenManager = createTokenManager(tokenStorage, (refreshToken) =>
    sendOnce({ url: "/auth/refresh", method: "POST", body: { refreshToken } }),
  );

  async function sendOnce<Body>(
    { url, method, params, body, responseType, timeoutMs }: HttpRequest,
    tokens?: Tokens,
  ): Promise<Body> {
    try {
      const headers = tokens && {
        Authorization: `Bearer ${tokens.accessToken}`,
      };
      const sentAt = Date.now();
      const response = await axiosInstance.request<Body>({
        url,
        method,
        params,
        responseType,
        timeout: timeoutMs,
        headers,
        data: body,
      });
      // A captive portal answers any request with 200 and its own page.
      if (String(response.headers["content-type"]).startsWith("text/html")) {
        throw UNREACHABLE_ERROR;
      }
      const offsetMs = measureClockOffset(response.headers.date, sentAt);
      if (offsetMs !== null) {
        onClockOffset?.(offsetMs);
      }
      onReachabilityChange(true);
      return response.data;
    } catch (cause) {
      await decodeBlobErrorBody(cause);
      const error = convertToApiError(cause);
      onReachabilityChange(!isServerUnreachable(error));
      throw error;
    }
  }

  async function sendWithRefresh<Body>(request: HttpRequest): Promise<Body> {
    const tokens = await tokenManager.getTokens();
    try {
      return await sendOnce(request, tokens);
    } catch (cause) {
      if (convertToApiError(cause).status !== 401) {
        throw cause;
      }
      return sendOnce(request, await tokenManager.refreshTokens(tokens));
    }
  }

  async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
    if (request.isAnonymous || request.url.startsWith("/auth/")) {
      return sendOnce(request);
    }
    const signInVersion = tokenManager.getSignInVersion();
    try {
      return await sendWithRefresh(request);
    } catch (cause) {
      const error = convertToApiError(cause);
      const isAccessLost =
        error.status === 401 || error.code === "no_staff_access";
      // A late response for the previous user must not sign out the current one.
      if (isAccessLost && signInVersion === tokenManager.getSignInVersion()) {
        onAccessLost(error);
      }
      throw error;
    }
  }

  return { sendRequest, tokenManager };
}
