import { z } from 'zod';

import { timestampSchema } from '../../lib/field-schemas.js';
import { COLLECTION_NAMES, collectionNameSchema, recordSchemas, rejectionSchema } from '../records/schemas.js';

export const MAX_BATCH_SIZE = 500;

const recordChangesSchema = z
  .object(Object.fromEntries(COLLECTION_NAMES.map((name) => [name, z.array(recordSchemas[name]).optional()])))
  .meta({ id: 'RecordChanges' });

const requestFields = {
  cursor: z.string().max(100).nullable().meta({ description: 'From the previous response; null on a new device.' }),
  timezone: z.string().meta({ description: 'IANA name. An unknown name leaves the stored zone unchanged.' }),
};

export const documentedSyncRequestSchema = z
  .object({ ...requestFields, changes: recordChangesSchema })
  .meta({ id: 'SyncRequest' });

function hasStringId(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'id' in value && typeof value.id === 'string';
}

const unvalidatedRecordsSchema = z.custom<{ id: string }[]>(
  (value) => Array.isArray(value) && value.every(hasStringId),
  'Must be an array of objects with a string id',
);

/** Checks only the envelope: records are validated one by one, so that an invalid record fails alone. */
export const syncRequestSchema = z.object({
  ...requestFields,
  changes: z
    .partialRecord(collectionNameSchema, unvalidatedRecordsSchema)
    .refine(
      (changes) => Object.values(changes).flat().length <= MAX_BATCH_SIZE,
      `Must hold at most ${MAX_BATCH_SIZE} records`,
    ),
});

export const syncResponseSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.int().min(0).meta({ description: 'Upper bound of the records left to pull.' }),
    hasEpochChanged: z.boolean().meta({ description: 'When true, the client uploads all of its records again.' }),
    serverTime: timestampSchema,
    changes: recordChangesSchema,
    rejected: z.array(rejectionSchema),
  })
  .meta({ id: 'SyncResponse' });

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
