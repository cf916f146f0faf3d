import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { definePublicRoute } from '../../http/route.js';

export const healthRoutes = [
  definePublicRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the API can reach its database',
      response: z.object({ status: z.literal('ok') }),
      errors: ['service_unavailable'],
    },
    async ({ database }) => {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  ),
];
