import { create as createAxios, isAxiosError } from 'axios';

import { createClient, type Client } from './generated/client';
import type { NetworkGate } from './network-gate';

const REQUEST_TIMEOUT_MS = 10_000;

type Options = {
  apiUrl: string;
  networkGate: NetworkGate;
  getToken: () => Promise<string | null>;
  /** Called for a failed request that carried the token that is still current. */
  onAuthenticatedRequestError: (error: unknown) => void;
};

export type ApiClient = Client;

/** Creates the client that every generated SDK function takes as `client`. */
export function createApiClient({ apiUrl, networkGate, getToken, onAuthenticatedRequestError }: Options): ApiClient {
  const instance = createAxios({ timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.request.use(async (config) => {
    const token = await getToken();
    if (token !== null) config.headers.setAuthorization(`Bearer ${token}`);
    // Last, so that nothing is awaited between this and the request. The timeout starts afterwards.
    await networkGate.waitUntilOpen();
    return config;
  });

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    const authorization = isAxiosError(error) ? error.config?.headers.get('Authorization') : undefined;
    if (authorization && authorization === `Bearer ${await getToken()}`) onAuthenticatedRequestError(error);
    throw error;
  });

  return createClient({ axios: instance, baseURL: apiUrl, throwOnError: true });
}
