import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { runTransaction } from '../src/db/database.js';
import { accounts, signInCodes } from '../src/db/schema/index.js';
import { lockAccount } from '../src/features/account/store.js';
import { authenticateRequest, revokeToken } from '../src/features/auth/tokens.js';
import { buildAssignment, signInCoach, signInStudent } from './support/coaching.js';
import { startTestApi } from './support/test-api.js';

const api = await startTestApi();

async function countBlockedQueries() {
  const { rowCount } = await api.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Starts `request` and returns once it waits for a lock. */
async function startBlockedRequest(request: PromiseLike<{ status: number }>) {
  const response = Promise.resolve(request);
  await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(1);
  return { response };
}

test('a push token that races the sign-out of its session gets 401', async () => {
  const user = await api.signIn();
  const { tokenHash } = await authenticateRequest(api.context, `Bearer ${user.token}`);

  const { response } = await runTransaction(api.database, async (transaction) => {
    await revokeToken(transaction, tokenHash);
    return startBlockedRequest(user.http.put('/device-token').send({ token: 'a1', platform: 'ios' }));
  });

  expect((await response).status).toBe(401);
});

test('a deletion that waits for a sign-in does not hold the account lock, which the sign-in takes next', async () => {
  const user = await api.signIn();
  await api.http.post('/auth/request').send({ email: user.email, language: 'en' });

  const { response } = await runTransaction(api.database, async (transaction) => {
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    const deletion = await startBlockedRequest(user.http.delete('/account'));
    await transaction.select().from(accounts).where(eq(accounts.id, user.accountId)).for('update', { noWait: true });
    return deletion;
  });

  expect((await response).status).toBe(204);
});

test("an unlinked coach is refused without waiting for the student's lock", async () => {
  const [coach, student] = await Promise.all([signInCoach(api), signInStudent(api)]);

  const response = await runTransaction(api.database, async (transaction) => {
    await lockAccount(transaction, student.accountId);
    return coach.http.post('/coach/tasks').send(buildAssignment([student]));
  });

  expect(response.status).toBe(404);
});

test('the transaction that PostgreSQL aborts in a deadlock is run again', async () => {
  const [firstUser, secondUser] = await Promise.all([api.signIn(), api.signIn()]);
  let lockCount = 0;
  function lockInOrder(firstId: string, secondId: string) {
    return runTransaction(api.database, async (transaction) => {
      await lockAccount(transaction, firstId);
      lockCount += 1;
      await expect.poll(() => lockCount, { timeout: 20_000 }).toBeGreaterThan(1);
      await lockAccount(transaction, secondId);
    });
  }

  await Promise.all([
    lockInOrder(firstUser.accountId, secondUser.accountId),
    lockInOrder(secondUser.accountId, firstUser.accountId),
  ]);

  expect(lockCount).toBe(3);
});
