import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction } from '../../db/database.js';
import { accounts, signInCodes } from '../../db/schema/index.js';
import { detachAccount } from '../links/unlink.js';
import { lockAccount } from './store.js';

/** Foreign keys cascade to every owned row, and detach the token hashes. */
export async function deleteAccount({ database, clock }: AppContext, accountId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await detachAccount(transaction, accountId, clock.now());
    const { email } = await lockAccount(transaction, accountId);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
  });
}
