import { and, eq, gt, ne } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database.js';
import { authTokens, deviceTokens } from '../../db/schema/index.js';
import type { Session } from '../auth/tokens.js';
import type { DeviceRegistration } from './schemas.js';

/** A session keeps only its latest token, and a token belongs to the session that registered it last. */
export async function saveDeviceToken(
  executor: QueryExecutor,
  { accountId, tokenHash }: Session,
  { token, platform }: DeviceRegistration,
  now: Date,
): Promise<void> {
  const fields = { profileId: accountId, authTokenHash: tokenHash, platform, updatedAt: now };
  await executor
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.authTokenHash, tokenHash), ne(deviceTokens.token, token)));
  await executor
    .insert(deviceTokens)
    .values({ token, ...fields })
    .onConflictDoUpdate({ target: deviceTokens.token, set: fields });
}

/** Returns the tokens of the profile's unexpired sessions. */
export function listDeviceTokens(
  executor: QueryExecutor,
  profileId: string,
  now: Date,
): Promise<(DeviceRegistration & { id: string })[]> {
  return executor
    .select({ id: deviceTokens.id, token: deviceTokens.token, platform: deviceTokens.platform })
    .from(deviceTokens)
    .innerJoin(authTokens, eq(authTokens.tokenHash, deviceTokens.authTokenHash))
    .where(and(eq(deviceTokens.profileId, profileId), gt(authTokens.expiresAt, now)));
}

export async function deleteDeviceToken(executor: QueryExecutor, id: string): Promise<void> {
  await executor.delete(deviceTokens).where(eq(deviceTokens.id, id));
}
