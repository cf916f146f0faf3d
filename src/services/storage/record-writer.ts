import { v4 as createUuid } from 'uuid';

import type { CollectionName, FieldsOf } from '@/lib/records';
import type { Clock } from '@/services/device/clock';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-checkpoint';

import type { AccountStore } from './account-store';
import { findRow, type AnyRecord, type Row } from './table';

type RowMetadata = Pick<Row, 'lastEventSequence'>;

/** Older than any edit, so that an import never overwrites what another device did to the same record. */
const IMPORT_TIMESTAMP = '2000-01-01T00:00:00.000Z';

/** Applies a user's edits: stamps each record, marks it pending and stores it. Never waits for the network. */
export class RecordWriter {
  constructor(
    private readonly store: AccountStore,
    private readonly clock: Clock,
  ) {}

  /** Returns the new record's id. */
  createRecord<Name extends CollectionName>(collection: Name, fields: FieldsOf<Name>): string {
    const id = createUuid();
    this.saveRecord(collection, id, fields);
    return id;
  }

  /** Creates or replaces the record `id`, restoring it if it was deleted. */
  saveRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: FieldsOf<Name>,
    metadata?: RowMetadata,
  ): void {
    this.store.putRows(collection, [{ ...this.stampRow(collection, id, { ...fields, deletedAt: null }), ...metadata }]);
  }

  /** Stores records with derived ids in one write. A deleted one is restored, which is an edit like any other. */
  importRecords<Name extends CollectionName>(
    collection: Name,
    records: readonly (FieldsOf<Name> & { id: string })[],
  ): void {
    const rows = records.map((record) => {
      const row = this.stampRow(collection, record.id, { ...record, deletedAt: null });
      if (this.findStoredRow(collection, record.id)) return row;
      return { ...row, record: { ...row.record, createdAt: IMPORT_TIMESTAMP, updatedAt: IMPORT_TIMESTAMP } };
    });
    this.store.putRows(collection, rows);
  }

  updateRecord<Name extends CollectionName>(collection: Name, id: string, fields: Partial<FieldsOf<Name>>): void {
    this.patchRecords(collection, [{ ...fields, id }]);
  }

  updateRecords<Name extends CollectionName>(
    collection: Name,
    patches: readonly (Partial<FieldsOf<Name>> & { id: string })[],
  ): void {
    this.patchRecords(collection, patches);
  }

  deleteRecords(collection: CollectionName, ids: readonly string[]): void {
    const deletedAt = new Date(this.getServerNowMs()).toISOString();
    this.patchRecords(
      collection,
      ids.map((id) => ({ id, deletedAt })),
    );
  }

  restoreRecords(collection: CollectionName, ids: readonly string[]): void {
    this.patchRecords(
      collection,
      ids.map((id) => ({ id, deletedAt: null })),
    );
  }

  /** Returns the device's time corrected by the offset that the last sync measured. */
  getServerNowMs(): number {
    return this.clock.getNowMs() + this.store.getValue(SYNC_CHECKPOINT).serverClockOffsetMs;
  }

  /** Skips an id that has no row: its record was discarded while a form or an undo action still held it. */
  private patchRecords(collection: CollectionName, patches: readonly { id: string }[]): void {
    const rows = patches
      .filter(({ id }) => this.findStoredRow(collection, id))
      .map((patch) => this.stampRow(collection, patch.id, patch));
    this.store.putRows(collection, rows);
  }

  private findStoredRow(collection: CollectionName, id: string): Row | undefined {
    return findRow<AnyRecord>(this.store.getState().tables[collection], id);
  }

  /** `updatedAt` always exceeds the previous version's, so an edit supersedes that version even on a slow clock. */
  private stampRow(collection: CollectionName, id: string, fields: object): Row {
    const previousRow = this.findStoredRow(collection, id);
    const earliestMs = previousRow ? Date.parse(previousRow.record.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(this.getServerNowMs(), earliestMs)).toISOString();
    const createdAt = previousRow?.record.createdAt ?? updatedAt;
    const record = { ...previousRow?.record, ...fields, id, createdAt, updatedAt } as AnyRecord;
    return { ...previousRow, record, syncStatus: 'pending', rejectionCode: undefined };
  }
}
