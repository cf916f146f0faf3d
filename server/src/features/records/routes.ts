import { z } from 'zod';

import { ApiError } from '../../http/errors.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idSchema } from '../../lib/field-schemas.js';
import { COLLECTION_NAMES, getRecordSchema, type CollectionName } from './schemas.js';
import { deleteRecord, getRecord, listRecords, saveRecord } from './service.js';

const idParamsSchema = z.object({ id: idSchema });

const pageQuerySchema = z.object({
  cursor: idSchema.optional().meta({ description: '`nextCursor` of the previous page.' }),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});

function defineCollectionRoutes(name: CollectionName): Route[] {
  const schema = getRecordSchema(name);
  const typeName = schema.meta()?.id ?? name;
  const listPath = `/${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
  const recordContract = { path: `${listPath}/{id}`, params: idParamsSchema };

  return [
    defineRoute(
      {
        method: 'get',
        path: listPath,
        operationId: `list${typeName}Records`,
        summary: `List ${typeName} records in id order, without deleted ones`,
        query: pageQuerySchema,
        response: z.object({ records: z.array(schema), nextCursor: idSchema.nullable() }),
      },
      ({ database }, { accountId, query }) => listRecords(database, name, accountId, query),
    ),
    defineRoute(
      {
        ...recordContract,
        method: 'get',
        operationId: `get${typeName}Record`,
        summary: `Read a ${typeName}`,
        response: schema,
        errors: ['not_found'],
      },
      ({ database }, { accountId, params }) => getRecord(database, name, accountId, params.id),
    ),
    defineRoute(
      {
        ...recordContract,
        method: 'put',
        operationId: `put${typeName}Record`,
        summary: `Create or replace a ${typeName}`,
        body: schema,
        response: schema,
        errors: ['forbidden', 'stale_record', 'parent_missing', 'clock_skew'],
      },
      (context, { accountId, params, body }) => {
        if (body.id !== params.id) {
          throw new ApiError('invalid_request', `body.id (${body.id}) differs from path.id (${params.id})`);
        }
        return saveRecord(context, name, accountId, body);
      },
    ),
    defineRoute(
      {
        ...recordContract,
        method: 'delete',
        operationId: `delete${typeName}Record`,
        summary: `Mark a ${typeName} as deleted`,
        errors: ['forbidden', 'not_found'],
      },
      (context, { accountId, params }) => deleteRecord(context, name, accountId, params.id),
    ),
  ];
}

/** An account has one profile, which is served at `/profile`. */
export const recordRoutes = COLLECTION_NAMES.filter((name) => name !== 'profiles').flatMap(defineCollectionRoutes);
