import { runTransaction, type Database } from '../../db/database.js';
import { getAccount, lockAccount } from '../account/store.js';
import { prepareRoleChange } from '../links/service.js';
import type { RecordOf, Role } from '../records/schemas.js';
import { getRecord } from '../records/service.js';
import { writeServerRecords } from '../records/write-path.js';
import { listGoalRevisions } from '../stats/goals.js';
import type { ProfileDetails } from './schemas.js';

export async function getProfileDetails(database: Database, accountId: string): Promise<ProfileDetails> {
  const profile = await getRecord(database, 'profiles', accountId, accountId);
  const { email, timezone } = await getAccount(database, accountId);
  const latestGoal = (await listGoalRevisions(database, accountId)).at(-1);
  return {
    ...profile,
    email,
    timezone,
    dailyMinutesGoal: latestGoal?.dailyMinutesGoal ?? null,
    dailyQuestionsGoal: latestGoal?.dailyQuestionsGoal ?? null,
  };
}

/** `updatedAt` advances by only 1 ms, so that settings edited on an offline device still win when they sync. */
export function changeRole(database: Database, accountId: string, role: Role): Promise<RecordOf<'profiles'>> {
  return runTransaction(database, async (transaction) => {
    await lockAccount(transaction, accountId);
    const profile = await getRecord(transaction, 'profiles', accountId, accountId);
    if (profile.role === role) {
      return profile;
    }
    await prepareRoleChange(transaction, accountId);
    await writeServerRecords(transaction, accountId, { profiles: [{ ...profile, role }] });
    return getRecord(transaction, 'profiles', accountId, accountId);
  });
}
