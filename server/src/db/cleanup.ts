import { millisecondsInHour } from 'date-fns/constants';
import { lte } from 'drizzle-orm';

import type { AppContext } from '../context.js';
import type { Database } from './database.js';
import { authTokens, inviteCodes, rateLimits, signInCodes } from './schema/index.js';

/** Only frees space: every reader checks expiry itself. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(authTokens).where(lte(authTokens.expiresAt, now));
  await database.delete(inviteCodes).where(lte(inviteCodes.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

/** Deletes expired rows every hour, until the returned function is called. */
export function scheduleCleanup({ database, clock, logger }: AppContext): () => void {
  const interval = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((error: unknown) => {
      logger.error({ err: error }, 'Failed to delete expired rows');
    });
  }, millisecondsInHour);
  return () => {
    clearInterval(interval);
  };
}
