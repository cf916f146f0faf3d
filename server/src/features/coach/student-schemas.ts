import { z } from 'zod';

import { dateSchema, idSchema, timestampSchema } from '../../lib/field-schemas.js';
import { profileSchema, recordSchemas } from '../records/schemas.js';

const countSchema = z.int().min(0);

export const studentParamsSchema = z.object({ studentId: idSchema });

const totalsFields = {
  workSeconds: countSchema,
  sessionCount: countSchema,
  solved: countSchema,
  correct: countSchema,
  blankCount: countSchema,
};

const studentDaySchema = z
  .object({ date: dateSchema, workSeconds: countSchema, solved: countSchema, goalMet: z.boolean() })
  .meta({ id: 'StudentDay' });

const studentOverviewSchema = z
  .object({
    ...profileSchema.pick({ id: true, displayName: true, examTrack: true, examField: true, examDate: true }).shape,
    linkId: idSchema,
    linkedAt: timestampSchema,
    lastSyncedAt: timestampSchema.nullable(),
    today: dateSchema.meta({ description: "The current date in the student's time zone." }),
    recentDays: z.array(studentDaySchema).meta({ description: 'Exactly 14 days, oldest first, ending on `today`.' }),
    streak: countSchema,
    lastSessionEndedAt: timestampSchema.nullable(),
    overdueTaskCount: countSchema,
  })
  .meta({ id: 'StudentOverview' });

export const dashboardSchema = z
  .object({ students: z.array(studentOverviewSchema), serverTime: timestampSchema })
  .meta({ id: 'CoachDashboard' });

const keyedTotalsSchema = z
  .object({ key: z.string(), ...totalsFields })
  .meta({ id: 'KeyedTotals', description: '`key` is a date, a subject id or a topic id.' });

export const studentDetailSchema = z
  .object({
    ...studentOverviewSchema.shape,
    serverTime: timestampSchema,
    goalRevisions: z.array(recordSchemas.goalRevisions).meta({ description: 'Newest `effectiveDate` first.' }),
    subjects: z.array(recordSchemas.subjects).meta({ description: 'Includes deleted subjects.' }),
    topics: z.array(recordSchemas.topics).meta({ description: 'Includes deleted topics.' }),
    mockExams: z.array(recordSchemas.mockExams),
    totalsByDate: z.array(keyedTotalsSchema),
    totalsBySubject: z.array(keyedTotalsSchema),
    totalsByTopic: z.array(keyedTotalsSchema),
  })
  .meta({ id: 'LinkedStudentDetail' });

const activitySchema = z
  .object({ date: dateSchema, subjectId: idSchema.nullable(), topicId: idSchema.nullable(), ...totalsFields })
  .meta({ id: 'StudentActivity', description: 'The sums of one date, subject and topic. Mock exams have no subject.' });

export const activityListSchema = z.object({ activities: z.array(activitySchema) }).meta({ id: 'StudentActivityList' });

export type StudentDay = z.infer<typeof studentDaySchema>;
export type StudentOverview = z.infer<typeof studentOverviewSchema>;
export type CoachDashboard = z.infer<typeof dashboardSchema>;
export type KeyedTotals = z.infer<typeof keyedTotalsSchema>;
export type LinkedStudentDetail = z.infer<typeof studentDetailSchema>;
export type StudentActivity = z.infer<typeof activitySchema>;
