import type { Role } from '@/lib/records';
import { changeRole, deleteAccount } from '@/services/api/generated/sdk.gen';
import type { Services } from '@/services/create-services';
import { findRow } from '@/services/storage/table';

/** Rejects while offline, and with `has_active_links` while the account has a coach or a student. */
export async function changeAccountRole({ client, store, sync }: Services, role: Role): Promise<void> {
  // A profile created offline must reach the server before its role can change.
  await sync.syncNow();
  const { data: profile } = await changeRole({ client, body: { role } });

  // Only the role is copied, and without a new stamp, so that settings edited during the request stay pending.
  const row = findRow(store.getState().tables.profiles, profile.id);
  if (row) store.putRows('profiles', [{ ...row, record: { ...row.record, role: profile.role } }]);
}

/** Keeps the local data unless the server confirms the deletion. */
export async function deleteAccountEverywhere({ client, account }: Services): Promise<void> {
  await deleteAccount({ client });
  await account.closeSession();
}
