import type { AppContext } from '../../src/context.js';
import { runTransaction } from '../../src/db/database.js';
import type { RecordOf } from '../../src/features/records/schemas.js';
import { seedCoach, seedStudent, writeSeedRecords } from './accounts.js';
import { seedLink } from './coaching.js';
import { buildDecks } from './decks.js';
import { buildRecordBase, getPastTimestamp, type SeedScope } from './seed-values.js';
import { OTHER_STUDENTS, TEST_STUDENT } from './students.js';
import { buildTaskCompletions, buildTasks, OWN_TASKS } from './tasks.js';

function buildReminder(scope: SeedScope, daysAgo: number): RecordOf<'notifications'> {
  const createdAt = getPastTimestamp(scope, daysAgo, 20);
  return { ...buildRecordBase(`reminder:${daysAgo}`, createdAt), kind: 'reminder', parameters: {}, readAt: createdAt };
}

/** Creates the test logins and extends their history up to now. It never overwrites an edit made in the app. */
export async function seedDatabase({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  await runTransaction(database, async (transaction) => {
    const scope = await seedStudent(transaction, TEST_STUDENT, now);
    await writeSeedRecords(transaction, scope, {
      ...buildDecks(scope),
      tasks: buildTasks(OWN_TASKS, scope, { createdBy: scope.accountId, coachName: null }),
      taskCompletions: buildTaskCompletions(OWN_TASKS, scope),
      notifications: [buildReminder(scope, 3), buildReminder(scope, 13)],
    });

    const coach = await seedCoach(transaction, now);
    await seedLink(transaction, TEST_STUDENT, { coach, student: scope });
    for (const student of OTHER_STUDENTS) {
      await seedLink(transaction, student, { coach, student: await seedStudent(transaction, student, now) });
    }
  });
}
