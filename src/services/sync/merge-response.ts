import type { SyncRecordsResponse } from '@/services/api/generated/types.gen';
import { findRow, listRows, type AnyRecord, type Row, type Table } from '@/services/storage/table';

/** One collection's share of a sync request and its response. */
type Exchange = Pick<SyncRecordsResponse, 'serverTime' | 'hasEpochChanged'> & {
  sentRecords: readonly AnyRecord[];
  rejectionCodesById: ReadonlyMap<string | null, Row['rejectionCode']>;
  receivedRecords: readonly AnyRecord[];
};

function applyUploadResult(row: Row, rejectionCode: Row['rejectionCode'], serverTime: string): Row {
  switch (rejectionCode) {
    case undefined:
      return { ...row, syncStatus: 'synced', rejectionCode };
    case 'clock_skew':
      return { ...row, record: { ...row.record, updatedAt: serverTime } };
    case 'parent_missing':
      return { ...row, rejectionCode };
    default:
      return { ...row, syncStatus: 'failed', rejectionCode };
  }
}

/** Returns the rows that still hold `sentRecords`; one edited during the request is left out and stays pending. */
export function findUneditedRows(table: Table, sentRecords: readonly AnyRecord[]): Row[] {
  return sentRecords.flatMap((record) => {
    const row = findRow(table, record.id);
    return row?.record.updatedAt === record.updatedAt ? [row] : [];
  });
}

/** Returns the rows of `table` that a sync response changes. */
export function mergeResponse(table: Table, exchange: Exchange): Row[] {
  const changedRows = new Map<string, Row>();

  // A new epoch means that the server was restored from a backup and may lack rows that it once accepted.
  const rowsToUploadAgain = exchange.hasEpochChanged
    ? listRows(table).filter((row) => row.syncStatus === 'synced')
    : [];
  for (const row of rowsToUploadAgain) changedRows.set(row.record.id, { ...row, syncStatus: 'pending' });

  for (const row of findUneditedRows(table, exchange.sentRecords)) {
    const rejectionCode = exchange.rejectionCodesById.get(row.record.id);
    changedRows.set(row.record.id, applyUploadResult(row, rejectionCode, exchange.serverTime));
  }

  for (const record of exchange.receivedRecords) {
    const row = changedRows.get(record.id) ?? findRow(table, record.id);
    const hasNewerLocalEdit =
      row !== undefined && row.syncStatus !== 'synced' && row.record.updatedAt > record.updatedAt;
    if (!hasNewerLocalEdit)
      changedRows.set(record.id, { ...row, record, syncStatus: 'synced', rejectionCode: undefined });
  }

  return [...changedRows.values()];
}
