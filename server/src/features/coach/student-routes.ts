import { defineRoute } from '../../http/route.js';
import { dateRangeSchema } from '../stats/schemas.js';
import { getCoachDashboard } from './dashboard.js';
import { getLinkedStudentDetail, listStudentActivities } from './student-detail.js';
import { activityListSchema, dashboardSchema, studentDetailSchema, studentParamsSchema } from './student-schemas.js';

export const coachStudentRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/coach/dashboard',
      operationId: 'getCoachDashboard',
      summary: "Read the recent figures of each of the coach's students",
      response: dashboardSchema,
    },
    (context, { accountId }) => getCoachDashboard(context, accountId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/coach/students/{studentId}',
      operationId: 'getLinkedStudentDetail',
      summary: "Read a linked student's goals, subjects, topics, mock exams and lifetime totals",
      params: studentParamsSchema,
      response: studentDetailSchema,
      errors: ['not_found'],
    },
    (context, { accountId, params }) => getLinkedStudentDetail(context, accountId, params.studentId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/coach/students/{studentId}/activities',
      operationId: 'listStudentActivities',
      summary: "Sum a linked student's study by date, subject and topic over an inclusive date range",
      params: studentParamsSchema,
      query: dateRangeSchema,
      response: activityListSchema,
      errors: ['not_found'],
    },
    async (context, { accountId, params, query }) => ({
      activities: await listStudentActivities(context, accountId, params.studentId, query),
    }),
  ),
];
