import type { NextFunction, Request, Response } from 'express';

import { isConnectionError } from '../db/database.js';
import { ApiError, ERROR_STATUSES, RateLimitError } from '../http/errors.js';

export const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** Express and its body parser mark a malformed request with a 4xx `status`. */
function isMalformedRequestError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isMalformedRequestError(error)) {
    return error.status === ERROR_STATUSES.payload_too_large
      ? new ApiError('payload_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes`)
      : new ApiError('invalid_request', error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { code, message } = toApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    request.log.error({ err: error }, message);
  }
  if (error instanceof RateLimitError) {
    response.set('Retry-After', String(error.retryAfterSeconds));
  }
  response.status(status).json({ error: { code, message } });
}
