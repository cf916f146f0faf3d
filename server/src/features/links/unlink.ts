import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import { coachLinks, messages, notifications, tasks } from '../../db/schema/index.js';
import { lockAccounts } from '../account/store.js';
import { eraseNotifications, matchParameter } from '../push/notifications.js';
import { selectRecords } from '../records/store.js';
import { writeServerRecords } from '../records/write-path.js';
import { getPartnerId, lockActiveLink, matchLinkMember, type CoachLink } from './store.js';

/** Makes the coach's tasks the student's own. Withdrawn ones are included, because they hold the coach's name too. */
async function transferTasks(transaction: Transaction, { coachId, studentId }: CoachLink, now: Date): Promise<void> {
  const coachTasks = await selectRecords(transaction, 'tasks', studentId, { where: eq(tasks.createdBy, coachId) });
  await writeServerRecords(transaction, studentId, {
    tasks: coachTasks.map((task) => ({ ...task, createdBy: studentId, coachName: null })),
  });
  const taskIds = coachTasks.map((task) => task.id);
  await eraseNotifications(transaction, studentId, matchParameter('taskId', taskIds), now);
}

/** The `coach_linked` notification stays, so that a coach cannot link, read and unlink unnoticed. */
async function closeLink(transaction: Transaction, link: CoachLink, now: Date): Promise<void> {
  await transaction.update(coachLinks).set({ status: 'removed' }).where(eq(coachLinks.id, link.id));
  await transaction.delete(messages).where(eq(messages.linkId, link.id));
  for (const ownerId of [link.coachId, link.studentId]) {
    await eraseNotifications(transaction, ownerId, matchParameter('linkId', [link.id]), now);
  }
  await transferTasks(transaction, link, now);
}

export function removeLink({ database, clock }: AppContext, accountId: string, linkId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await closeLink(transaction, await lockActiveLink(transaction, accountId, linkId), clock.now());
  });
}

function selectAllLinks(transaction: Transaction, accountId: string): Promise<CoachLink[]> {
  return transaction.select().from(coachLinks).where(matchLinkMember(accountId));
}

/** Closes the account's links and erases its name from its partners' records. Call it before taking any account lock. */
export async function detachAccount(transaction: Transaction, accountId: string, now: Date): Promise<void> {
  const partnerIds = (await selectAllLinks(transaction, accountId)).map((link) => getPartnerId(link, accountId));
  await lockAccounts(transaction, [accountId, ...partnerIds]);
  // Read again: the links may have changed while this transaction waited for the locks.
  for (const link of await selectAllLinks(transaction, accountId)) {
    if (link.status === 'active') {
      await closeLink(transaction, link, now);
    }
    await eraseNotifications(transaction, link.studentId, eq(notifications.id, link.id), now);
  }
}
