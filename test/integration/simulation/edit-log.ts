/** Identifies a version of a record by its content, since syncing may change `createdAt` and `updatedAt`. */
function getVersionKey({ createdAt: _createdAt, updatedAt: _updatedAt, sections = [], ...fields }) {
  return JSON.stringify([Object.entries(fields).sort(), sections[0]?.solved]);
}

/** The simulation's oracle: which versions users wrote, on top of which, and which reached a device's storage. */
export class EditLog {
  private parentKeys = new Map();
  private storedIds = new Set();
  private storedKeys = new Set();

  addEdit(record, previousRecord) {
    this.parentKeys.set(getVersionKey(record), previousRecord && getVersionKey(previousRecord));
  }

  addStoredValue(json) {
    for (const { record } of Object.values(JSON.parse(json).data).filter((value) => value?.record)) {
      this.storedIds.add(record.id);
      this.storedKeys.add(getVersionKey(record));
    }
  }

  /** Returns the ids that a device stored and `finalRecords` lacks. */
  listLostIds(finalRecords) {
    return [...this.storedIds].filter((id) => !finalRecords.some((record) => record.id === id));
  }

  /** Returns the final records that a stored edit had replaced. */
  listRevertedRecords(finalRecords) {
    const supersededKeys = new Set();
    for (const storedKey of this.storedKeys) {
      for (let key = this.parentKeys.get(storedKey); key; key = this.parentKeys.get(key)) supersededKeys.add(key);
    }
    return finalRecords.filter((record) => supersededKeys.has(getVersionKey(record)));
  }

  /** Returns the final records that no user wrote, or that occur twice. */
  listSurplusRecords(finalRecords) {
    const ids = finalRecords.map(({ id }) => id);
    return finalRecords.filter(
      (record, index) => !this.parentKeys.has(getVersionKey(record)) || ids.indexOf(record.id) !== index,
    );
  }
}
