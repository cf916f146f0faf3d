import { randomUUID } from 'node:crypto';

import { and, desc, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction, type QueryExecutor, type Transaction } from '../../db/database.js';
import { coachLinks, inviteCodes, messages, profiles } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { lockAccounts } from '../account/store.js';
import { matchUnreadMessages, toThreadMessage } from '../messages/store.js';
import { buildNotification, pushEvents } from '../push/notifications.js';
import type { CoachingEvent } from '../push/push-text.js';
import { writeServerRecords } from '../records/write-path.js';
import { getInvitingStudentId } from './invite-codes.js';
import type { LinkSummary } from './schemas.js';
import { countActiveLinks, isActiveLink, matchLinkMember, requireRole } from './store.js';

const MAX_COACHES_PER_STUDENT = 3;
export const MAX_STUDENTS_PER_COACH = 200;

async function assertCanLink(transaction: Transaction, coachId: string, studentId: string): Promise<void> {
  const matchesCoach = eq(coachLinks.coachId, coachId);
  const matchesStudent = eq(coachLinks.studentId, studentId);
  if ((await countActiveLinks(transaction, and(matchesCoach, matchesStudent))) > 0) {
    throw new ApiError('already_linked', 'The coach and the student are already linked');
  }
  if ((await countActiveLinks(transaction, matchesStudent)) >= MAX_COACHES_PER_STUDENT) {
    throw new ApiError('too_many_coaches', `The student already has ${MAX_COACHES_PER_STUDENT} coaches`);
  }
  if ((await countActiveLinks(transaction, matchesCoach)) >= MAX_STUDENTS_PER_COACH) {
    throw new ApiError('too_many_students', `The coach already has ${MAX_STUDENTS_PER_COACH} students`);
  }
}

/** Links the coach to the code's student and notifies the student. A refusal leaves the code usable. */
export function redeemInviteCode(context: AppContext, coachId: string, code: string): Promise<LinkSummary> {
  return runTransaction(context.database, async (transaction) => {
    const now = context.clock.now();
    await lockAccounts(transaction, [coachId, await getInvitingStudentId(transaction, code, now)]);
    // Read again: another coach may have used the code while this transaction waited for the locks.
    const studentId = await getInvitingStudentId(transaction, code, now);
    const coach = await requireRole(transaction, coachId, 'coach');
    const student = await requireRole(transaction, studentId, 'student');
    await assertCanLink(transaction, coachId, studentId);

    const id = randomUUID();
    await transaction.update(inviteCodes).set({ usedAt: now }).where(eq(inviteCodes.code, code));
    await transaction.insert(coachLinks).values({ id, coachId, studentId, status: 'active', createdAt: now });

    // The notification takes the link's id, by which the deletion of the coach's account finds it.
    const event: CoachingEvent = { kind: 'coach_linked', parameters: { coachName: coach.displayName } };
    await writeServerRecords(transaction, studentId, { notifications: [{ ...buildNotification(event, now), id }] });
    await pushEvents(context, transaction, new Map([[studentId, event]]));
    return {
      id,
      partnerId: studentId,
      partnerName: student.displayName,
      createdAt: now.toISOString(),
      lastMessage: null,
      unreadCount: 0,
    };
  });
}

export async function listLinks(executor: QueryExecutor, accountId: string): Promise<LinkSummary[]> {
  const { id, coachId, studentId, createdAt } = coachLinks;
  const lastMessage = executor
    .select()
    .from(messages)
    .where(eq(messages.linkId, id))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('last_message');
  const { linkId, senderId, body, sentAt, readAt } = lastMessage;
  const rows = await executor
    .select({
      id,
      partnerId: profiles.ownerId,
      partnerName: profiles.displayName,
      createdAt,
      lastMessage: { id: lastMessage.id, linkId, senderId, body, sentAt, readAt },
      unreadCount: executor.$count(messages, matchUnreadMessages(id, accountId)),
    })
    .from(coachLinks)
    .innerJoin(
      profiles,
      eq(profiles.ownerId, sql`case ${coachId} when ${accountId} then ${studentId} else ${coachId} end`),
    )
    .leftJoinLateral(lastMessage, sql`true`)
    .where(and(isActiveLink, matchLinkMember(accountId)))
    .orderBy(sql`${sentAt} desc nulls last`, desc(createdAt), id);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastMessage: row.lastMessage && toThreadMessage(row.lastMessage),
  }));
}

/** Throws `has_active_links`, or voids the account's invite code. The account must be locked. */
export async function prepareRoleChange(transaction: Transaction, accountId: string): Promise<void> {
  if ((await countActiveLinks(transaction, matchLinkMember(accountId))) > 0) {
    throw new ApiError('has_active_links', 'The role cannot change while the account has an active link');
  }
  await transaction.delete(inviteCodes).where(eq(inviteCodes.studentId, accountId));
}
