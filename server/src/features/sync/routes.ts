import { defineRoute } from '../../http/route.js';
import { documentedSyncRequestSchema, MAX_BATCH_SIZE, syncRequestSchema, syncResponseSchema } from './schemas.js';
import { syncRecords } from './service.js';

export const syncRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/sync',
      operationId: 'syncRecords',
      summary: `Push up to ${MAX_BATCH_SIZE} records and pull a page of changes`,
      body: syncRequestSchema,
      documentedBody: documentedSyncRequestSchema,
      response: syncResponseSchema,
    },
    (context, { accountId, body }) => syncRecords(context, accountId, body),
  ),
];
