import { eq } from 'drizzle-orm';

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
 * A transaction that locks several accounts must do so in id order, or two of them can deadlock.
 */
export async function lockAccount(transaction: Transaction, accountId: string): Promise<Account> {
  return requireAccount(
    await transaction.select().from(accounts).where(eq(accounts.id, accountId)).for('no key update'),
  );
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
