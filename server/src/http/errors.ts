import { z } from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'account_deleted',
    'invalid_code',
    'invalid_invite_code',
    'forbidden',
    'not_found',
    'has_active_links',
    'already_linked',
    'too_many_coaches',
    'too_many_students',
    'stale_record',
    'parent_missing',
    'clock_skew',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const ERROR_STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_code: 401,
  invalid_invite_code: 400,
  forbidden: 403,
  not_found: 404,
  has_active_links: 409,
  already_linked: 409,
  too_many_coaches: 409,
  too_many_students: 409,
  stale_record: 409,
  parent_missing: 409,
  clock_skew: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export const errorBodySchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorBody', description: 'Clients act on `code`; `message` is for developers.' });

/** An expected failure, which the error handler sends as an `ErrorBody` with the status of its code. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Too many requests; retry after ${retryAfterSeconds} seconds`);
  }
}
