import createClient, { type Client } from 'openapi-fetch';

import { SECOND_MS } from '@/lib/time';

import type { paths } from './schema';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type ApiClient = Client<paths>;

export type ApiResult<T> =
  | { data: T; error?: never; response: Response }
  | { data?: never; error: Schemas['Problem']; response: Response };

/** A response with an error status. A network failure or timeout is a plain `Error`. */
export class ApiError extends Error {
  constructor(
    readonly response: Response,
    /** Undefined when the body is not problem+json, as from a reverse proxy. */
    readonly problem: Schemas['Problem'] | undefined,
  ) {
    super(`Request failed with status ${response.status} and code ${problem?.code ?? 'none'}`);
  }
}

export function createApiClient(baseUrl: string): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: (request) => {
      const controller = new AbortController();
      // The timer is not cleared, so that it also bounds the download of the body.
      setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      return fetch(request, { signal: controller.signal });
    },
  });
}

/** Returns the body of a successful response, and throws `ApiError` for any other. */
export function unwrapResult<T>({ data, error, response }: ApiResult<T>): T {
  if (!response.ok) throw new ApiError(response, error?.code ? error : undefined);
  return data as T;
}
