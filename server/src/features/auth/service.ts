import { createHmac, randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { signInCodes } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { findOrCreateAccount } from '../account/store.js';
import type { CodeRequest, CodeVerification, SignInResult } from './schemas.js';
import { CODE_LIFETIME_MINUTES, renderSignInEmail } from './sign-in-email.js';
import { issueToken } from './tokens.js';

const MAX_CODE_ATTEMPTS = 5;

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Keyed, because a plain hash of six digits is reversed at once by anyone who reads the table. */
function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest('base64url');
}

/** Replaces the address's code. It never looks at accounts, so the outcome cannot reveal whether one exists. */
export async function sendSignInCode(context: AppContext, { email, language }: CodeRequest): Promise<void> {
  const code = context.generateSignInCode(email);
  const codeFields = {
    codeHash: hashCode(context.authSecret, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values({ email, ...codeFields })
    .onConflictDoUpdate({ target: signInCodes.email, set: codeFields });

  try {
    await context.mailer.send(email, renderSignInEmail(code, language));
  } catch (error) {
    throw new ApiError('service_unavailable', 'The sign-in email could not be sent', { cause: error });
  }
}

/** Counts an attempt and deletes the code if it matches. The row lock serializes concurrent attempts. */
async function consumeCode(transaction: Transaction, email: string, codeHash: string, now: Date): Promise<boolean> {
  const matchesEmail = eq(signInCodes.email, email);
  const [storedCode] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchesEmail, gt(signInCodes.expiresAt, now), lt(signInCodes.attemptCount, MAX_CODE_ATTEMPTS)))
    .returning({ codeHash: signInCodes.codeHash });
  if (storedCode?.codeHash !== codeHash) {
    return false;
  }
  await transaction.delete(signInCodes).where(matchesEmail);
  return true;
}

export async function verifySignInCode(context: AppContext, { email, code }: CodeVerification): Promise<SignInResult> {
  const now = context.clock.now();
  // A wrong code returns instead of throwing, because a rollback would undo the attempt count.
  const result = await runTransaction(context.database, async (transaction) => {
    if (!(await consumeCode(transaction, email, hashCode(context.authSecret, email, code), now))) {
      return null;
    }
    const accountId = await findOrCreateAccount(transaction, email, now);
    return { token: await issueToken(transaction, accountId, now), accountId, email };
  });
  if (!result) {
    throw new ApiError('invalid_code', 'The code is wrong, expired or already used');
  }
  return result;
}
