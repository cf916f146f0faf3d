import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../../src/db/database.js';
import { coachLinks, messages } from '../../src/db/schema/index.js';
import { countActiveLinks } from '../../src/features/links/store.js';
import type { CoachingEvent } from '../../src/features/push/push-text.js';
import type { RecordOf } from '../../src/features/records/schemas.js';
import { selectRecords } from '../../src/features/records/store.js';
import { writeServerRecords } from '../../src/features/records/write-path.js';
import { COACH_NAME, writeSeedRecords } from './accounts.js';
import { listAssignedSeedTasks, THREADS_BY_STUDENT_NAME } from './coaching-content.js';
import { buildRecordBase, deriveSeedId, getLocalInstant, type SeedScope } from './seed-values.js';
import type { SeedStudent } from './students.js';
import { buildTaskCompletions, buildTasks } from './tasks.js';

type LinkScopes = { coach: SeedScope; student: SeedScope };

function buildSeedNotification(
  key: string,
  { kind, parameters }: CoachingEvent,
  createdAt: string,
  isRead: boolean,
): RecordOf<'notifications'> {
  return { ...buildRecordBase(key, createdAt), kind, parameters, readAt: isRead ? createdAt : null };
}

async function seedAssignedTasks(transaction: Transaction, student: SeedStudent, scopes: LinkScopes): Promise<void> {
  const { accountId } = scopes.student;
  const seedTasks = listAssignedSeedTasks(student);
  const tasks = buildTasks(seedTasks, scopes.student, { createdBy: scopes.coach.accountId, coachName: COACH_NAME });
  const storedTasks = await selectRecords(transaction, 'tasks', accountId);
  // A server write always wins, so tasks that were edited in the app are left out here.
  await writeServerRecords(transaction, accountId, {
    tasks: tasks.filter(
      (task) => !storedTasks.some(({ id, updatedAt }) => id === task.id && updatedAt >= task.updatedAt),
    ),
  });
  await writeSeedRecords(transaction, scopes.student, {
    taskCompletions: buildTaskCompletions(seedTasks, scopes.student),
    notifications: tasks.map(({ id: taskId, title, createdAt }, index) => {
      const event: CoachingEvent = { kind: 'task_assigned', parameters: { taskId, title, coachName: COACH_NAME } };
      return buildSeedNotification(`assignment:${taskId}`, event, createdAt, index > 0);
    }),
  });
}

async function seedThread(
  transaction: Transaction,
  student: SeedStudent,
  scopes: LinkScopes,
  linkId: string,
): Promise<void> {
  for (const { sender, minutesAgo, body, isUnread } of THREADS_BY_STUDENT_NAME[student.displayName] ?? []) {
    const sentAt = subMinutes(scopes[sender].now, minutesAgo);
    await transaction
      .insert(messages)
      .values({
        id: deriveSeedId(body),
        linkId,
        senderId: scopes[sender].accountId,
        body,
        sentAt,
        readAt: isUnread ? null : sentAt,
      })
      .onConflictDoNothing();
    if (isUnread) {
      const senderName = sender === 'coach' ? COACH_NAME : student.displayName;
      const event: CoachingEvent = { kind: 'message', parameters: { linkId, senderName }, body };
      await writeSeedRecords(transaction, sender === 'coach' ? scopes.student : scopes.coach, {
        notifications: [buildSeedNotification(`thread:${linkId}`, event, sentAt.toISOString(), false)],
      });
    }
  }
}

/** Links the student to the test coach, with tasks and a thread. A link that was removed in the app stays removed. */
export async function seedLink(transaction: Transaction, student: SeedStudent, scopes: LinkScopes): Promise<void> {
  const linkKey = `link:${student.email}`;
  const id = deriveSeedId(linkKey);
  const createdAt = getLocalInstant(scopes.student, scopes.student.startDate, 12);
  await transaction
    .insert(coachLinks)
    .values({ id, coachId: scopes.coach.accountId, studentId: scopes.student.accountId, status: 'active', createdAt })
    .onConflictDoNothing();
  if ((await countActiveLinks(transaction, eq(coachLinks.id, id))) === 0) {
    return;
  }
  const event: CoachingEvent = { kind: 'coach_linked', parameters: { coachName: COACH_NAME } };
  await writeSeedRecords(transaction, scopes.student, {
    notifications: [buildSeedNotification(linkKey, event, createdAt.toISOString(), true)],
  });
  await seedAssignedTasks(transaction, student, scopes);
  await seedThread(transaction, student, scopes, id);
}
