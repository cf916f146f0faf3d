import { buildRecordSet } from './records.js';
import type { TestUser } from './test-api.js';

/** Returns a new account that holds one record of each collection, and the cursor after those records. */
export async function signInWithRecords(api: { signIn: () => Promise<TestUser> }) {
  const user = await api.signIn();
  const records = buildRecordSet(user.accountId);
  const { cursor } = await user.sync(records);
  return { user, records, cursor };
}
