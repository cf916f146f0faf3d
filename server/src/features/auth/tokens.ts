import { createHash, randomBytes } from 'node:crypto';

import { addHours, differenceInHours } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import type { QueryExecutor, Transaction } from '../../db/database.js';
import { authTokens } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';

const TOKEN_BYTES = 32;
const TOKEN_IDLE_HOURS = 90 * 24;

export type Session = { accountId: string; tokenHash: string };

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function issueToken(executor: QueryExecutor, accountId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await executor
    .insert(authTokens)
    .values({ tokenHash: hashToken(token), accountId, expiresAt: addHours(now, TOKEN_IDLE_HOURS) });
  return token;
}

export async function revokeToken(executor: QueryExecutor, tokenHash: string): Promise<void> {
  await executor.delete(authTokens).where(eq(authTokens.tokenHash, tokenHash));
}

/** Blocks the revocation of the token until `transaction` ends. Throws `unauthorized` if it is already revoked. */
export async function lockToken(transaction: Transaction, tokenHash: string): Promise<void> {
  const rows = await transaction.select().from(authTokens).where(eq(authTokens.tokenHash, tokenHash)).for('key share');
  if (rows.length === 0) {
    throw new ApiError('unauthorized', 'The token was revoked during the request');
  }
}

/** Returns the session of an `Authorization` header and extends its token, at most once an hour to save writes. */
export async function authenticateRequest(
  { database, clock }: AppContext,
  authorization: string | undefined,
): Promise<Session> {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError('unauthorized', 'The Authorization header must hold a bearer token');
  }

  const now = clock.now();
  const tokenHash = hashToken(token);
  const [storedToken] = await database.select().from(authTokens).where(eq(authTokens.tokenHash, tokenHash));
  if (!storedToken || storedToken.expiresAt <= now) {
    throw new ApiError('unauthorized', 'The token is unknown, revoked or expired');
  }
  if (storedToken.accountId === null) {
    throw new ApiError('account_deleted', 'The account of this token was deleted');
  }

  const expiresAt = addHours(now, TOKEN_IDLE_HOURS);
  if (differenceInHours(expiresAt, storedToken.expiresAt) >= 1) {
    await database.update(authTokens).set({ expiresAt }).where(eq(authTokens.tokenHash, tokenHash));
  }
  return { accountId: storedToken.accountId, tokenHash };
}
