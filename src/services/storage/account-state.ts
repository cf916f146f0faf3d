import type { CollectionName, RecordOf } from '@/lib/records';

import { COLLECTION_NAMES } from './collections';
import { decodeValue, type KeyValueStorage } from './key-value-storage';
import type { Table } from './table';

type Tables = { readonly [Name in CollectionName]: Table<RecordOf<Name>> };

export type AccountState = {
  accountId: string | null;
  tables: Tables;
  values: Readonly<Record<string, unknown>>;
};

export const ACCOUNTS_KEY_PREFIX = 'tane/accounts/';

/** `name` is a partition key, or in the group `values` a local value's name. */
export function getStorageKey(accountId: string, group: CollectionName | 'values', name: string): string {
  return `${ACCOUNTS_KEY_PREFIX}${accountId}/${group}/${name}`;
}

type DataByGroup = Record<string, Record<string, unknown>>;

function createAccountState(accountId: string | null, dataByGroup: DataByGroup): AccountState {
  const tables = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, dataByGroup[name] ?? {}])) as Tables;
  return { accountId, tables, values: dataByGroup.values ?? {} };
}

export const SIGNED_OUT_STATE = createAccountState(null, {});

/** Rejects if any value is unreadable, so that a partial state is never written back. */
export async function loadAccountState(storage: KeyValueStorage, accountId: string): Promise<AccountState> {
  const prefix = `${ACCOUNTS_KEY_PREFIX}${accountId}/`;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  const dataByGroup: DataByGroup = {};
  for (const [key, json] of await storage.multiGet(keys)) {
    if (json === null) throw new Error(`key ${key} is listed but has no value`);
    const [group = '', name = ''] = key.slice(prefix.length).split('/');
    (dataByGroup[group] ??= {})[name] = decodeValue(key, json);
  }
  return createAccountState(accountId, dataByGroup);
}
