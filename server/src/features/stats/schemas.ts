import { z } from 'zod';

import { countDaysBetween } from '../../lib/dates.js';
import { dateSchema } from '../../lib/field-schemas.js';

const MAX_RANGE_DAYS = 1100;

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not precede from' })
  .refine(({ from, to }) => countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ['to'],
    error: `The range must cover at most ${MAX_RANGE_DAYS} days`,
  });

export const dailyStatSchema = z
  .object({
    date: dateSchema,
    minutes: z.int().min(0),
    questions: z.int().min(0),
    correct: z.int().min(0),
    goalMet: z.boolean(),
  })
  .meta({ id: 'DailyStat' });

export const dailyStatsReportSchema = z
  .object({
    days: z.array(dailyStatSchema).meta({ description: 'Oldest first. Days without study are omitted.' }),
    today: dateSchema.meta({ description: "The current date in the account's time zone." }),
    streak: z.int().min(0),
    bestStreak: z.int().min(0),
  })
  .meta({ id: 'DailyStatsReport' });

export type DateRange = z.infer<typeof dateRangeSchema>;
export type DailyStatsReport = z.infer<typeof dailyStatsReportSchema>;
