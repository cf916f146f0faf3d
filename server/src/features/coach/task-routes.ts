import { defineRoute } from '../../http/route.js';
import { studentParamsSchema } from './student-schemas.js';
import { listAssignedTasks, listStudentTasks } from './task-queries.js';
import {
  studentTaskQuerySchema,
  taskAssignmentSchema,
  taskFieldsSchema,
  taskListSchema,
  taskPageQuerySchema,
  taskPageSchema,
  taskParamsSchema,
  taskWithdrawalSchema,
} from './task-schemas.js';
import { assignTasks, editAssignedTask, withdrawAssignedTask, withdrawAssignedTasks } from './task-writes.js';

export const coachTaskRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/coach/tasks',
      operationId: 'listAssignedTasks',
      summary: 'List the tasks that the coach assigned, newest first',
      query: taskPageQuerySchema,
      response: taskPageSchema,
    },
    (context, { accountId, query }) => listAssignedTasks(context, accountId, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/coach/tasks',
      operationId: 'assignTasks',
      summary: 'Assign a task to one or more linked students and notify them',
      body: taskAssignmentSchema,
      response: taskListSchema,
      errors: ['forbidden', 'not_found'],
    },
    async (context, { accountId, body }) => ({ tasks: await assignTasks(context, accountId, body) }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/coach/students/{studentId}/tasks',
      operationId: 'listStudentTasks',
      summary: "List a linked student's unfinished tasks and those done since `doneSince`, newest first",
      params: studentParamsSchema,
      query: studentTaskQuerySchema,
      response: taskListSchema,
      errors: ['not_found'],
    },
    async (context, { accountId, params, query }) => ({
      tasks: await listStudentTasks(context, accountId, params.studentId, query.doneSince),
    }),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/coach/students/{studentId}/tasks/{taskId}',
      operationId: 'editAssignedTask',
      summary: 'Edit a task that the coach assigned',
      params: taskParamsSchema,
      body: taskFieldsSchema,
      errors: ['forbidden', 'not_found'],
    },
    (context, { accountId, params, body }) => editAssignedTask(context, accountId, params, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/coach/students/{studentId}/tasks/{taskId}',
      operationId: 'withdrawAssignedTask',
      summary: 'Withdraw a task that the coach assigned',
      params: taskParamsSchema,
      errors: ['forbidden', 'not_found'],
    },
    (context, { accountId, params }) => withdrawAssignedTask(context, accountId, params),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/coach/task-withdrawals',
      operationId: 'withdrawAssignedTasks',
      summary: 'Withdraw several tasks that the coach assigned, in one transaction',
      body: taskWithdrawalSchema,
      errors: ['not_found'],
    },
    (context, { accountId, body }) => withdrawAssignedTasks(context, accountId, body.recipients),
  ),
];
