import type { CollectionName, RecordChanges, RecordOf } from './schemas.js';

/** Adds `records` to `changes`, replacing those with the same id. A collection without records stays absent. */
export function addChanges<Name extends CollectionName>(
  changes: RecordChanges<NoInfer<Name>>,
  name: Name,
  records: RecordOf<Name>[],
): void {
  if (records.length === 0) {
    return;
  }
  const addedIds = new Set(records.map((record) => record.id));
  const otherRecords = changes[name]?.filter((record) => !addedIds.has(record.id)) ?? [];
  changes[name] = [...otherRecords, ...records];
}
