import { AxiosError, type AxiosAdapter } from 'axios';

/** An error response in the API's shape, for use as a value of `ApiResponses`. */
export class ApiFailure {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {}
}

/**
 * Response bodies by method and path, as in `'GET /profile'`; the query string is ignored.
 * A function value receives the request body and returns the response body.
 */
export type ApiResponses = Record<string, unknown>;

export type ApiRequest = { route: string; body: unknown };

/** Answers from `responses` and appends to `requests`. An unlisted route fails as if the device were offline. */
export function createFakeApi(responses: ApiResponses, requests: ApiRequest[]): AxiosAdapter {
  return async (config) => {
    const route = `${config.method?.toUpperCase()} ${new URL(config.url ?? '').pathname}`;
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    requests.push({ route, body });
    if (!(route in responses)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = responses[route];
    const data: unknown = typeof response === 'function' ? await response(body) : response;
    const successResponse = { status: 200, statusText: '', headers: {}, config, data };
    if (!(data instanceof ApiFailure)) return successResponse;

    const errorResponse = {
      ...successResponse,
      status: data.status,
      data: { error: { code: data.code, message: '' } },
    };
    throw new AxiosError(data.code, AxiosError.ERR_BAD_RESPONSE, config, undefined, errorResponse);
  };
}
