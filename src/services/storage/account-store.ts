import { createStore } from 'zustand/vanilla';

import type { CollectionName } from '@/lib/records';

import {
  ACCOUNTS_KEY_PREFIX,
  getStorageKey,
  loadAccountState,
  SIGNED_OUT_STATE,
  type AccountState,
} from './account-state';
import { PARTITION_CAPACITIES } from './collections';
import type { KeyValueStorage } from './key-value-storage';
import { readLocalValue, type LocalValue } from './local-value';
import { omitRow, replacePartitions, upsertRows, type Row, type Table } from './table';
import type { WriteQueue } from './write-queue';

/** The signed-in account's data. A write changes memory at once and reaches storage in call order. */
export class AccountStore {
  private readonly state = createStore<AccountState>(() => SIGNED_OUT_STATE);
  readonly getState = this.state.getState;
  readonly getInitialState = this.state.getInitialState;
  readonly subscribe = this.state.subscribe;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly writeQueue: WriteQueue,
  ) {}

  async openAccount(accountId: string): Promise<void> {
    this.state.setState(await loadAccountState(this.storage, accountId));
  }

  /** Empties memory and removes every account's data from storage. */
  async clearAccounts(): Promise<void> {
    this.state.setState(SIGNED_OUT_STATE);
    await this.writeQueue.removePrefix(ACCOUNTS_KEY_PREFIX);
  }

  getAccountId(): string {
    const { accountId } = this.getState();
    if (accountId === null) throw new Error('accountId is null: no account is open');
    return accountId;
  }

  getValue<Value>(localValue: LocalValue<Value>): Value {
    return readLocalValue(this.getState().values, localValue);
  }

  setValue<Value>(localValue: LocalValue<Value>, value: Value): void {
    if (value === this.getValue(localValue)) return;
    this.writeQueue.enqueue(getStorageKey(this.getAccountId(), 'values', localValue.name), value);
    this.state.setState(({ values }) => ({ values: { ...values, [localValue.name]: value } }));
  }

  /** Stores `rows` as given. A user's edit goes through `RecordWriter`, which stamps it. */
  putRows(collection: CollectionName, rows: readonly Row[]): void {
    if (rows.length === 0) return;
    this.putPartitions(
      collection,
      upsertRows(this.getState().tables[collection], rows, PARTITION_CAPACITIES[collection]),
    );
  }

  /** Removes a row from this device without a tombstone. */
  removeRow(collection: CollectionName, id: string): void {
    this.putPartitions(collection, omitRow(this.getState().tables[collection], id));
  }

  private putPartitions(collection: CollectionName, partitions: Table): void {
    for (const [partitionKey, partition] of Object.entries(partitions)) {
      this.writeQueue.enqueue(getStorageKey(this.getAccountId(), collection, partitionKey), partition);
    }
    this.state.setState(({ tables }) => ({
      tables: { ...tables, [collection]: replacePartitions(tables[collection], partitions) },
    }));
  }
}
