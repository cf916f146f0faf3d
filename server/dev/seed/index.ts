import type { AppContext } from '../../src/context.js';
import { runTransaction } from '../../src/db/database.js';
import { findOrCreateAccount } from '../../src/features/account/store.js';
import type { RecordOf, Role } from '../../src/features/records/schemas.js';
import { assertNoRejection, writeClientRecords } from '../../src/features/records/write-path.js';
import { TEST_COACH_EMAIL, TEST_STUDENT_EMAIL } from '../test-logins.js';

/** Older than any edit made in the app, so that seeding again never overwrites one. */
const SEED_TIMESTAMP = '2020-01-01T00:00:00.000Z';

async function seedLogin(
  { database, clock }: AppContext,
  email: string,
  displayName: string,
  role: Role,
): Promise<void> {
  const now = clock.now();
  await runTransaction(database, async (transaction) => {
    const accountId = await findOrCreateAccount(transaction, email, now);
    const profile: RecordOf<'profiles'> = {
      id: accountId,
      createdAt: SEED_TIMESTAMP,
      updatedAt: SEED_TIMESTAMP,
      deletedAt: null,
      displayName,
      role,
      examTrack: 'YKS',
      examField: role === 'student' ? 'SAY' : null,
      examDate: null,
      workMin: 25,
      breakMin: 5,
      longBreakMin: 15,
      blocksPerLongBreak: 4,
      autoStartBreak: false,
      autoStartWork: false,
      theme: 'playful',
      language: 'en',
      reminderTime: null,
    };
    assertNoRejection(await writeClientRecords(transaction, accountId, { profiles: [profile] }, now));
  });
}

/** Creates the test logins. Running it again changes nothing. */
export async function seedDatabase(context: AppContext): Promise<void> {
  await seedLogin(context, TEST_STUDENT_EMAIL, 'Elif Yılmaz', 'student');
  await seedLogin(context, TEST_COACH_EMAIL, 'Murat Aydın', 'coach');
}
