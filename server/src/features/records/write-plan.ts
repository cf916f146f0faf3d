import { z } from 'zod';

import type { Transaction } from '../../db/database.js';
import { collections } from './collections.js';
import { getRecordSchema, type CollectionName, type RecordOf, type Rejection } from './schemas.js';
import { findMissingIds, selectRecordsById } from './store.js';
import type { WritePolicy } from './write-policies.js';

export type WritePlan<Item> = {
  accepted: Item[];
  /** The stored records that `accepted` overwrites. */
  replaced: Item[];
  /** The final state of each record that may differ from what the writer sent. */
  corrections: Item[];
  rejected: Rejection[];
};

type RecordSchemas<Names extends CollectionName> = { [Name in Names]?: z.ZodType<RecordOf<Name>> };

const compiledSchemas: RecordSchemas<CollectionName> = {};

function getCompiledSchema<Name extends CollectionName>(name: Name): z.ZodType<RecordOf<Name>> {
  const schemas: RecordSchemas<Name> = compiledSchemas;
  return (schemas[name] ??= z.compile(getRecordSchema(name)));
}

/** Validates `inputs`. Of several records with one id, only the newest is returned. */
function parseRecords<Name extends CollectionName>(
  name: Name,
  inputs: { id: string }[],
): { records: RecordOf<Name>[]; rejected: Rejection[] } {
  const schema = getCompiledSchema(name);
  const recordsById = new Map<string, RecordOf<Name>>();
  const rejected: Rejection[] = [];
  for (const input of inputs) {
    const result = schema.safeParse(input);
    if (!result.success) {
      rejected.push({ collection: name, id: input.id, code: 'invalid_record' });
      continue;
    }
    const duplicate = recordsById.get(result.data.id);
    if (!duplicate || result.data.updatedAt > duplicate.updatedAt) {
      recordsById.set(result.data.id, result.data);
    }
  }
  return { records: [...recordsById.values()], rejected };
}

/** Returns the ids of the `records` that refer to a parent which the owner does not have. */
async function findOrphanIds<Name extends CollectionName>(
  transaction: Transaction,
  name: Name,
  ownerId: string,
  records: RecordOf<Name>[],
): Promise<Set<string>> {
  const orphansByParent = await Promise.all(
    (collections[name].parents ?? []).map(async ({ collection, getId }) => {
      const parentIds = records.map(getId).filter((parentId) => parentId !== null);
      const missingIds: Set<string | null> = await findMissingIds(transaction, collection, ownerId, parentIds);
      return records.filter((record) => missingIds.has(getId(record)));
    }),
  );
  return new Set(orphansByParent.flatMap((orphans) => orphans.map((orphan) => orphan.id)));
}

/** Decides the outcome of each of `inputs` without writing. The owner's account must be locked. */
export async function planWrite<Name extends CollectionName>(
  transaction: Transaction,
  name: Name,
  ownerId: string,
  inputs: { id: string }[],
  policy: WritePolicy,
): Promise<WritePlan<RecordOf<Name>>> {
  const { records, rejected } = parseRecords(name, inputs);
  const ids = records.map((record) => record.id);
  const [storedRecords, orphanIds] = await Promise.all([
    selectRecordsById(transaction, name, ownerId, ids),
    findOrphanIds(transaction, name, ownerId, records),
  ]);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));

  const plan: WritePlan<RecordOf<Name>> = { accepted: [], replaced: [], corrections: [], rejected };
  for (const record of records) {
    const stored = storedById.get(record.id);
    // Two devices can create one deterministic id at different times; the first createdAt is final.
    const incoming =
      stored && stored.createdAt !== record.createdAt ? { ...record, createdAt: stored.createdAt } : record;
    const decision = policy(name, incoming, stored);

    if (decision.outcome === 'stale') {
      plan.corrections.push(decision.record);
    } else if (decision.outcome === 'rejected') {
      rejected.push({ collection: name, id: record.id, code: decision.code });
    } else if (orphanIds.has(record.id)) {
      rejected.push({ collection: name, id: record.id, code: 'parent_missing' });
    } else {
      plan.accepted.push(decision.record);
      if (stored) {
        plan.replaced.push(stored);
      }
      if (decision.record !== record) {
        plan.corrections.push(decision.record);
      }
    }
  }
  return plan;
}
