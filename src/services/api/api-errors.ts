import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated/types.gen';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns the server's error code, or null if `error` holds no API error body. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return isAxiosError<Partial<ErrorBody> | undefined>(error) ? (error.response?.data?.error?.code ?? null) : null;
}

/** Returns whether the request got no response: no connection, or a timeout. */
export function isUnreachableError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentRefusal(error: unknown): boolean {
  const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
