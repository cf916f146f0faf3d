import { z } from 'zod';

import { createListSchema, idSchema, timestampSchema } from '../../lib/field-schemas.js';
import { MAX_STUDENTS_PER_COACH } from '../links/service.js';
import { recordSchemas } from '../records/schemas.js';

export const CURSOR_SEPARATOR = '_';
export const RECENT_TASK_DAY_COUNT = 30;

export const taskParamsSchema = z.object({ studentId: idSchema, taskId: idSchema });

const taskStatusSchema = z.enum(['open', 'overdue', 'done']).meta({ id: 'CoachTaskStatus' });

const catalogReferenceSchema = z
  .object({ id: idSchema, name: recordSchemas.topics.shape.name })
  .meta({ id: 'CatalogReference', description: "A subject or topic from one student's list." });

export const taskFieldsSchema = z
  .object({
    ...recordSchemas.tasks.pick({ title: true, note: true, dueDate: true, targetQuestionCount: true }).shape,
    subject: z.union([catalogReferenceSchema, z.null()]),
    topic: z.union([catalogReferenceSchema, z.null()]),
  })
  .meta({
    id: 'CoachTaskFields',
    description: "`subject` and `topic` are matched to each student's by id, else by name, else left out.",
  });

const recipientListSchema = createListSchema(taskParamsSchema, 1, MAX_STUDENTS_PER_COACH);

export const taskWithdrawalSchema = z.object({ recipients: recipientListSchema }).meta({
  id: 'TaskWithdrawal',
  description: "Skips unlinked students, and tasks that are withdrawn or not the coach's own.",
});

export const taskAssignmentSchema = z
  .object({ ...taskFieldsSchema.shape, recipients: recipientListSchema })
  .refine(({ recipients }) => new Set(recipients.map(({ studentId }) => studentId)).size === recipients.length, {
    path: ['recipients'],
    error: 'Each studentId must appear once',
  })
  .meta({ id: 'TaskAssignment', description: 'The client chooses each `taskId`, so a retry creates nothing twice.' });

export const coachTaskSchema = z
  .object({
    ...recordSchemas.tasks.shape,
    studentId: idSchema,
    studentName: z.string(),
    subject: z
      .object(recordSchemas.subjects.pick({ id: true, name: true, colorIndex: true, iconName: true }).shape)
      .nullable(),
    topic: taskFieldsSchema.shape.topic,
    status: taskStatusSchema,
    doneAt: timestampSchema.nullable(),
    solvedCount: z.int().min(0).meta({ description: 'The progress toward `targetQuestionCount`; 0 without a target.' }),
  })
  .meta({ id: 'CoachTask', description: "A coach may edit it only if `createdBy` is the coach's account id." });

export const taskListSchema = z.object({ tasks: z.array(coachTaskSchema) }).meta({ id: 'CoachTaskList' });

export const studentTaskQuerySchema = z.object({
  doneSince: timestampSchema.optional().meta({ description: `Defaults to ${RECENT_TASK_DAY_COUNT} days ago.` }),
});

export const taskPageQuerySchema = z.object({
  status: taskStatusSchema.optional(),
  studentId: idSchema.optional(),
  cursor: z
    .string()
    .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
    .pipe(z.tuple([timestampSchema, idSchema, idSchema]))
    .optional()
    .meta({ description: '`nextCursor` of the previous page.' }),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const taskPageSchema = z
  .object({
    ...taskListSchema.shape,
    nextCursor: z.string().nullable(),
    openCount: z.int().min(0),
    overdueCount: z.int().min(0),
  })
  .meta({ id: 'CoachTaskPage', description: 'The counts cover every page, and ignore the `status` filter.' });

export type TaskParams = z.infer<typeof taskParamsSchema>;
export type CatalogReference = z.infer<typeof catalogReferenceSchema>;
export type CoachTaskFields = z.infer<typeof taskFieldsSchema>;
export type TaskAssignment = z.infer<typeof taskAssignmentSchema>;
export type CoachTask = z.infer<typeof coachTaskSchema>;
export type TaskPageQuery = z.infer<typeof taskPageQuerySchema>;
export type CoachTaskPage = z.infer<typeof taskPageSchema>;
