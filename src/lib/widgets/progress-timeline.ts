import { addDays, startOfDay } from 'date-fns';

import { getDayProgress, type DayProgress } from '../day-progress';
import { getGoalOn } from '../goals';
import { toLocalDate, type LocalDate } from '../local-date';
import type { StudyHistory } from '../streak';
import { ZERO_TOTALS, type StudyTotals } from '../study-totals';
import { getScheduledEndMs } from '../timer/countdown';
import type { TimerPhase } from '../timer/timer-state';

export type ProgressPoint = {
  startsAtMs: number;
  date: LocalDate;
  progress: DayProgress;
  /** The progress if `tapsToGoal` more questions are solved today. */
  progressAfterTaps: DayProgress;
};

type ProgressTimeline = { points: ProgressPoint[]; tapsToGoal: number | null };

function addStudy(history: StudyHistory, date: LocalDate, study: Partial<StudyTotals>): StudyHistory {
  const change = new Map([[date, { ...ZERO_TOTALS, ...study }]]);
  return { ...history, totalsByDate: history.totalsByDate.mergeChanges([{ change, factor: 1 }]) };
}

function countQuestionsToGoal({ goalHistory, totalsByDate }: StudyHistory, date: LocalDate): number | null {
  const count = (getGoalOn(goalHistory, date)?.dailyQuestionsGoal ?? 0) - (totalsByDate.get(date)?.solved ?? 0);
  return count > 0 ? count : null;
}

/** The first midnight empties the day and the second ends the streak; after that nothing changes. */
function listNextMidnights(instantMs: number): number[] {
  return [1, 2].map((dayCount) => startOfDay(addDays(instantMs, dayCount)).getTime());
}

/** Returns the progress at each time that it changes with the app closed: midnights and a running block's end. */
export function getProgressTimeline(history: StudyHistory, phase: TimerPhase | null, nowMs: number): ProgressTimeline {
  const today = toLocalDate(nowMs);
  const todayStartMs = startOfDay(nowMs).getTime();
  const tapsToGoal = countQuestionsToGoal(history, today);
  const block = phase?.kind === 'work' && !phase.isPaused ? phase : null;
  const blockEndMs = block ? getScheduledEndMs(block) : todayStartMs;
  const historyAfterBlock = block
    ? addStudy(history, toLocalDate(blockEndMs), { sessionCount: 1, workSeconds: block.durationMs / 1000 })
    : history;

  function getPoint(startsAtMs: number): ProgressPoint {
    const date = toLocalDate(startsAtMs);
    const pointHistory = startsAtMs >= blockEndMs ? historyAfterBlock : history;
    const progress = getDayProgress(pointHistory, date);
    const progressAfterTaps =
      tapsToGoal === null ? progress : getDayProgress(addStudy(pointHistory, today, { solved: tapsToGoal }), date);
    return { startsAtMs, date, progress, progressAfterTaps };
  }

  const times = new Set([todayStartMs, ...listNextMidnights(nowMs), blockEndMs, ...listNextMidnights(blockEndMs)]);
  const sortedTimes = [...times].filter((timeMs) => timeMs >= todayStartMs).sort((left, right) => left - right);
  return { points: sortedTimes.map(getPoint), tapsToGoal };
}
