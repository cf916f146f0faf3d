import { defineRoute } from '../../http/route.js';
import { dailyStatsReportSchema, dateRangeSchema } from './schemas.js';
import { getDailyStatsReport } from './service.js';

export const statsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/daily-stats',
      operationId: 'getDailyStats',
      summary: 'Read the daily totals of an inclusive date range, and the streak',
      query: dateRangeSchema,
      response: dailyStatsReportSchema,
    },
    (context, { accountId, query }) => getDailyStatsReport(context, accountId, query),
  ),
];
