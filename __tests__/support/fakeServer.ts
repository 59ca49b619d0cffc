import axios, { AxiosError } from "axios";

/** A handler returns this to answer with an error status and the API's error body. */
export class ErrorReply {
  constructor(
    public status: number,
    public code: string,
    public message = code,
    public fields?: Record<string, string>,
  ) {}
}

/** A handler returns this to fail with no response. */
export const NO_RESPONSE = Symbol("NO_RESPONSE");

/**
 * Answers the requests of every HTTP client that is created afterwards. `routes` maps
 * "GET /hunts" to a response body, or to a function from the request to one. Tests may change
 * `routes` and the response `headers` at any time. An unlisted route is 404.
 */
export function startFakeServer(routes = {}) {
  const requests = [];
  const headers = {};
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      route,
      params: config.params,
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization,
      timeout: config.timeout,
    };
    requests.push(request);
    const handler =
      route in routes ? routes[route] : new ErrorReply(404, "not_found");
    const data =
      typeof handler === "function" ? await handler(request) : handler;
    if (data === NO_RESPONSE) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    const response = { data, status: 200, statusText: "", headers, config };
    if (data instanceof ErrorReply) {
      throw new AxiosError(data.code, undefined, config, null, {
        ...response,
        status: data.status,
      });
    }
    return response;
  };
  return {
    routes,
    headers,
    getRequests: (route: string) =>
      requests.filter((request) => request.route === route),
  };
}
