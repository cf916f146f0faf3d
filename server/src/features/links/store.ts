import { and, eq, or, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database.js';
import { coachLinks } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { lockAccounts } from '../account/store.js';
import type { RecordOf, Role } from '../records/schemas.js';
import { selectRecordsById } from '../records/store.js';

export type CoachLink = typeof coachLinks.$inferSelect;

export const isActiveLink = eq(coachLinks.status, 'active');

export function matchLinkMember(accountId: string): SQL | undefined {
  return or(eq(coachLinks.coachId, accountId), eq(coachLinks.studentId, accountId));
}

export function getPartnerId(link: CoachLink, accountId: string): string {
  return link.coachId === accountId ? link.studentId : link.coachId;
}

export async function countActiveLinks(executor: QueryExecutor, where: SQL | undefined): Promise<number> {
  return executor.$count(coachLinks, and(isActiveLink, where));
}

/** Returns the account's profile, or throws `forbidden` unless it has `role`. */
export async function requireRole(
  executor: QueryExecutor,
  accountId: string,
  role: Role,
): Promise<RecordOf<'profiles'>> {
  const [profile] = await selectRecordsById(executor, 'profiles', accountId, [accountId]);
  if (profile?.role !== role) {
    throw new ApiError('forbidden', `The account's role must be ${role}`);
  }
  return profile;
}

/** Throws the same `not_found` for a missing link, a removed one and one between other accounts. */
export async function getActiveLink(executor: QueryExecutor, accountId: string, linkId: string): Promise<CoachLink> {
  const [link] = await executor
    .select()
    .from(coachLinks)
    .where(and(eq(coachLinks.id, linkId), isActiveLink, matchLinkMember(accountId)));
  if (!link) {
    throw new ApiError('not_found', `The account has no active link ${linkId}`);
  }
  return link;
}

/** Returns a link that stays active until `transaction` ends: a link changes only while both accounts are locked. */
export async function lockActiveLink(transaction: Transaction, accountId: string, linkId: string): Promise<CoachLink> {
  const { coachId, studentId } = await getActiveLink(transaction, accountId, linkId);
  await lockAccounts(transaction, [coachId, studentId]);
  return getActiveLink(transaction, accountId, linkId);
}
