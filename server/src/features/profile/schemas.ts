import { z } from 'zod';

import { goalRevisionSchema, profileSchema, roleSchema } from '../records/schemas.js';

export const profileDetailsSchema = z
  .object({
    ...profileSchema.shape,
    email: z.string(),
    timezone: z.string(),
    dailyMinutesGoal: goalRevisionSchema.shape.dailyMinutesGoal.nullable(),
    dailyQuestionsGoal: goalRevisionSchema.shape.dailyQuestionsGoal.nullable(),
  })
  .meta({ id: 'ProfileDetails', description: 'The goals are those of the latest goal revision, or null without one.' });

export const roleChangeSchema = z.object({ role: roleSchema }).meta({ id: 'RoleChange' });

export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
