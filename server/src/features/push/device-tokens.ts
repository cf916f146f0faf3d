import { and, eq, gt, inArray, ne } from 'drizzle-orm';

import { runTransaction, type Database, type QueryExecutor } from '../../db/database.js';
import { authTokens, deviceTokens } from '../../db/schema/index.js';
import { lockAccount } from '../account/store.js';
import { lockToken, type Session } from '../auth/tokens.js';
import type { DeviceRegistration } from './schemas.js';

/** A session keeps only its latest token, and a token belongs to the session that registered it last. */
export async function saveDeviceToken(
  database: Database,
  { accountId, tokenHash }: Session,
  { token, platform }: DeviceRegistration,
  now: Date,
): Promise<void> {
  const fields = { profileId: accountId, authTokenHash: tokenHash, platform, updatedAt: now };
  await runTransaction(database, async (transaction) => {
    // Without the locks, a concurrent account deletion or sign-out fails the insert on a foreign key.
    await lockAccount(transaction, accountId);
    await lockToken(transaction, tokenHash);
    await transaction
      .delete(deviceTokens)
      .where(and(eq(deviceTokens.authTokenHash, tokenHash), ne(deviceTokens.token, token)));
    await transaction
      .insert(deviceTokens)
      .values({ token, ...fields })
      .onConflictDoUpdate({ target: deviceTokens.token, set: fields });
  });
}

/** Returns the tokens of the unexpired sessions of `profileIds`. */
export function listDeviceTokens(
  executor: QueryExecutor,
  profileIds: string[],
  now: Date,
): Promise<(DeviceRegistration & { id: string; profileId: string })[]> {
  const { id, profileId, token, platform } = deviceTokens;
  return executor
    .select({ id, profileId, token, platform })
    .from(deviceTokens)
    .innerJoin(authTokens, eq(authTokens.tokenHash, deviceTokens.authTokenHash))
    .where(and(inArray(profileId, profileIds), gt(authTokens.expiresAt, now)));
}

export async function deleteDeviceToken(executor: QueryExecutor, id: string): Promise<void> {
  await executor.delete(deviceTokens).where(eq(deviceTokens.id, id));
}
