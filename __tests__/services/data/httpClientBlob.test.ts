import axios, { AxiosError } from "axios";
import { UNREACHABLE_ERROR } from "../../../src/services/data/apiError";
import { createHttpClient } from "../../../src/services/data/httpClient";
import { createTokenStorage, TOKENS } from "../../support/dependencies";

/** Requests a file from a server that sends `responses` in order. */
function downloadFile(...responses) {
  axios.defaults.adapter = async (config) => {
    const response = { ...responses.shift(), headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError("Request failed", undefined, config, null, response);
    }
    return response;
  };
  return createHttpClient({
    apiUrl: "https://api.huntdesk.example",
    tokenStorage: createTokenStorage(TOKENS),
    onReachabilityChange: jest.fn(),
    onAccessLost: jest.fn(),
  }).sendRequest({ url: "/reports/sales.csv", responseType: "blob" });
}

function buildErrorResponse(status, message) {
  return {
    status,
    data: new Blob([JSON.stringify({ code: "refused", message })]),
  };
}

test("a refused download rejects with the server's message", async () => {
  await expect(
    downloadFile(buildErrorResponse(422, "Choose at most 366 days")),
  ).rejects.toMatchObject({ status: 422, message: "Choose at most 366 days" });
});

test("a download with an expired token is retried after a refresh", async () => {
  const file = new Blob(["Date,Time"]);

  await expect(
    downloadFile(
      buildErrorResponse(401, "Sign in again"),
      { status: 200, data: TOKENS },
      { status: 200, data: file },
    ),
  ).resolves.toBe(file);
});

test("a proxy's error page counts as an unreachable server", async () => {
  await expect(
    downloadFile({ status: 502, data: new Blob(["<h1>Bad Gateway</h1>"]) }),
  ).rejects.toEqual(UNREACHABLE_ERROR);
});
