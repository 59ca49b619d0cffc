import { AxiosError } from "axios";
import {
  convertToApiError,
  isRefusal,
} from "../../../src/services/data/apiError";

function buildAxiosError(status: number, data: unknown) {
  return new AxiosError("Request failed", undefined, undefined, null, {
    status,
    data,
  });
}

test("an error body keeps the server's message", () => {
  const body = { code: "capacity_exceeded", message: "Only 2 places left" };

  expect(convertToApiError(buildAxiosError(409, body))).toEqual({
    ...body,
    status: 409,
  });
});

test("a 4xx page from a captive portal is not a refusal by the server", () => {
  expect(
    isRefusal(
      convertToApiError(buildAxiosError(403, "<html>Log in to Wi-Fi</html>")),
    ),
  ).toBe(false);
});

test("the message of a thrown exception is never shown", () => {
  const exception = Object.assign(new Error("SQLITE_FULL"), {
    code: "E_STORAGE",
  });

  expect(convertToApiError(exception).message).toBe(
    "Something went wrong. Try again.",
  );
});
