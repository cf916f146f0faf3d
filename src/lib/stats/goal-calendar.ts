import { addMonths, eachWeekOfInterval, endOfMonth, parseISO } from 'date-fns';

import { getGoalOn, isGoalMet } from '@/lib/goals';
import { listWeekDates, toLocalDate, type LocalDate } from '@/lib/local-date';
import type { StudyHistory } from '@/lib/streak';

/** 0: no study; 1: under half of the goal; 2: at least half; 3: goal met. */
export type GoalLevel = 0 | 1 | 2 | 3;

export function getGoalLevel(history: StudyHistory, date: LocalDate): GoalLevel {
  const totals = history.totalsByDate.get(date);
  if (totals === undefined) return 0;
  const goal = getGoalOn(history.goalHistory, date);
  if (isGoalMet(totals, goal)) return 3;
  const halfGoal = goal && {
    dailyMinutesGoal: goal.dailyMinutesGoal / 2,
    dailyQuestionsGoal: goal.dailyQuestionsGoal / 2,
  };
  return isGoalMet(totals, halfGoal) ? 2 : 1;
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function shiftMonth(monthStart: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(monthStart), monthCount));
}

/** Returns the month's weeks from Monday to Sunday, with null for the days of neighboring months. */
export function listMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const start = parseISO(monthStart);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    listWeekDates(toLocalDate(monday)).map((date) => (getMonthStart(date) === monthStart ? date : null)),
  );
}
