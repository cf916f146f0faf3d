import { signOut as revokeToken } from '@/services/api/generated/sdk.gen';
import type { Services } from '@/services/create-services';
import { UNSENT_MESSAGES } from '@/services/messages/local-messages';
import { selectUnsyncedRows } from '@/services/sync/upload-queue';

/** Tries a last sync and returns the number of records and unsent messages that signing out would lose. */
export async function syncBeforeSignOut({ sync, store }: Services): Promise<number> {
  await Promise.allSettled([sync.syncNow()]);
  return selectUnsyncedRows(store.getState()).length + store.getValue(UNSENT_MESSAGES).length;
}

/** Also works offline; the token then stays valid on the server until it expires. */
export async function signOut({ client, account }: Services): Promise<void> {
  await Promise.allSettled([revokeToken({ client })]);
  await account.closeSession();
}
