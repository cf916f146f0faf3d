import { eq, inArray, sql } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../../db/database.js';
import { accounts } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';

export type Account = typeof accounts.$inferSelect;

/** Not `account_deleted`: the caller may be a coach, whose app would clear its own data on that code. */
function requireAccount([account]: Account[]): Account {
  if (!account) {
    throw new ApiError('not_found', 'The account does not exist');
  }
  return account;
}

export async function getAccount(executor: QueryExecutor, accountId: string): Promise<Account> {
  return requireAccount(await executor.select().from(accounts).where(eq(accounts.id, accountId)));
}

/**
 * Returns the account and blocks its other writers until `transaction` ends.
 * A transaction that needs several accounts must call `lockAccounts` first, or two of them can deadlock.
 */
export async function lockAccount(transaction: Transaction, accountId: string): Promise<Account> {
  return requireAccount(
    await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update'),
  );
}

/** Takes the lock of `lockAccount` on each account that exists, in id order. */
export async function lockAccounts(transaction: Transaction, accountIds: string[]): Promise<void> {
  await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(inArray(accounts.id, accountIds))
    .orderBy(accounts.id)
    .for('no key update');
}

/** Returns the account id of the normalized address `email`. */
export async function findOrCreateAccount(executor: QueryExecutor, email: string, now: Date): Promise<string> {
  const rows = await executor
    .insert(accounts)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning();
  return requireAccount(rows).id;
}

export async function updateAccount(
  executor: QueryExecutor,
  accountId: string,
  fields: Partial<Pick<Account, 'timezone' | 'syncVersion' | 'lastSyncedAt'>>,
): Promise<void> {
  await executor.update(accounts).set(fields).where(eq(accounts.id, accountId));
}

/** Returns the new `syncVersion` of each of the locked accounts `accountIds`. */
export async function incrementSyncVersions(
  transaction: Transaction,
  accountIds: string[],
): Promise<Map<string, number>> {
  const { id, syncVersion } = accounts;
  const rows = await transaction
    .update(accounts)
    .set({ syncVersion: sql`${syncVersion} + 1` })
    .where(inArray(id, accountIds))
    .returning({ id, syncVersion });
  return new Map(rows.map((row) => [row.id, row.syncVersion]));
}
