import { createHmac } from 'node:crypto';

import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../db/database.js';
import { rateLimits } from '../db/schema/index.js';
import { RateLimitError } from './errors.js';

/** `points` requests per `duration` seconds. The per-IP limits leave room for a school behind one address. */
export const RATE_LIMITS = {
  codeRequestsPerEmail: { points: 5, duration: 15 * secondsInMinute },
  dailyCodeRequestsPerEmail: { points: 20, duration: secondsInDay },
  codeRequestsPerIp: { points: 300, duration: secondsInHour },
  codeAttemptsPerIp: { points: 600, duration: secondsInHour },
  inviteAttemptsPerAccount: { points: 250, duration: secondsInDay },
  inviteAttemptsPerIp: { points: 500, duration: secondsInDay },
  requestsPerAccount: { points: 600, duration: secondsInMinute },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export type RateLimiter = {
  /** Counts one request for `key`, and throws `RateLimitError` once the limit is exceeded. */
  consume: (limitName: RateLimitName, key: string) => Promise<void>;
};

/** Counts in PostgreSQL, so limits hold across instances. Keys are hashed with `secret`, as they identify people. */
export function createRateLimiter(database: Database, secret: string): RateLimiter {
  return {
    async consume(limitName, key) {
      const limiter = new RateLimiterPostgres({
        ...RATE_LIMITS[limitName],
        keyPrefix: limitName,
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
      });
      try {
        await limiter.consume(createHmac('sha256', secret).update(key).digest('base64url'));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new RateLimitError(Math.ceil(error.msBeforeNext / 1000)) : error;
      }
    },
  };
}
