import { randomInt } from 'node:crypto';

import { addHours } from 'date-fns';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction, type QueryExecutor } from '../../db/database.js';
import { inviteCodes } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { lockAccount } from '../account/store.js';
import type { InviteCode } from './schemas.js';
import { requireRole } from './store.js';

/** Omits 0, O, 1 and I, which are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;
const CODE_LIFETIME_HOURS = 24;

type InviteCodeRow = typeof inviteCodes.$inferSelect;

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}

function toInviteCode({ code, expiresAt }: InviteCodeRow): InviteCode {
  return { code, expiresAt: expiresAt.toISOString() };
}

async function findLiveCode(executor: QueryExecutor, where: SQL, now: Date): Promise<InviteCodeRow | undefined> {
  const [row] = await executor
    .select()
    .from(inviteCodes)
    .where(and(where, isNull(inviteCodes.usedAt), gt(inviteCodes.expiresAt, now)));
  return row;
}

export async function getLiveInviteCode(
  { database, clock }: AppContext,
  studentId: string,
): Promise<InviteCode | null> {
  const row = await findLiveCode(database, eq(inviteCodes.studentId, studentId), clock.now());
  return row ? toInviteCode(row) : null;
}

/** Throws the same error for an unknown, an expired and a used `code`. */
export async function getInvitingStudentId(executor: QueryExecutor, code: string, now: Date): Promise<string> {
  const row = await findLiveCode(executor, eq(inviteCodes.code, code), now);
  if (!row) {
    throw new ApiError('invalid_invite_code', 'The invite code is unknown, expired or already used');
  }
  return row.studentId;
}

/** Replaces the student's code. A code that another student holds is drawn again. */
export function createInviteCode({ database, clock }: AppContext, studentId: string): Promise<InviteCode> {
  return runTransaction(database, async (transaction) => {
    await lockAccount(transaction, studentId);
    await requireRole(transaction, studentId, 'student');
    await transaction.delete(inviteCodes).where(eq(inviteCodes.studentId, studentId));
    const expiresAt = addHours(clock.now(), CODE_LIFETIME_HOURS);
    let row: InviteCodeRow | undefined;
    while (!row) {
      [row] = await transaction
        .insert(inviteCodes)
        .values({ code: generateCode(), studentId, expiresAt })
        .onConflictDoNothing({ target: inviteCodes.code })
        .returning();
    }
    return toInviteCode(row);
  });
}
