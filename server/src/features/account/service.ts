import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context.js';
import { runTransaction } from '../../db/database.js';
import { accounts, signInCodes } from '../../db/schema/index.js';
import { detachAccount } from '../links/unlink.js';
import { getAccount } from './store.js';

/** Foreign keys cascade to every owned row, and detach the token hashes. */
export async function deleteAccount({ database, clock }: AppContext, accountId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // The code is locked before the account, as in a sign-in, or the two could deadlock.
    const { email } = await getAccount(transaction, accountId);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await detachAccount(transaction, accountId, clock.now());
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
  });
}
