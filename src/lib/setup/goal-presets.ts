import type { DailyGoal } from '@/lib/goals';

export const GOAL_PRESET_NAMES = ['light', 'steady', 'intense'] as const;

export type GoalPresetName = (typeof GOAL_PRESET_NAMES)[number];

/** Each is a whole number of default 25-minute blocks. */
export const GOAL_PRESETS: Record<GoalPresetName, DailyGoal> = {
  light: { dailyMinutesGoal: 50, dailyQuestionsGoal: 20 },
  steady: { dailyMinutesGoal: 150, dailyQuestionsGoal: 80 },
  intense: { dailyMinutesGoal: 300, dailyQuestionsGoal: 200 },
};

export const DEFAULT_GOAL = GOAL_PRESETS.light;
