import { deriveId } from '../ids';
import type { LocalDate } from '../local-date';
import { getWrongCount, type QuestionCounts } from '../question-counts';
import { sumTotals, ZERO_TOTALS } from '../study-totals';

/** A block that runs past midnight has one entry per date, so that each question counts on the day it was solved. */
export function deriveSessionEntryId(sessionId: string, date: LocalDate): string {
  return deriveId(`${sessionId}/${date}`);
}

export function sumEntryCounts(entries: readonly QuestionCounts[]): QuestionCounts {
  const { solved, correct, blankCount } = sumTotals(entries.map((entry) => ({ ...ZERO_TOTALS, ...entry })));
  return { solved, correct, blankCount };
}

/** Splits `total` into the share that fits within `limit`, outcome by outcome, and the remainder. */
export function splitCounts(
  total: QuestionCounts,
  limit: QuestionCounts,
): { share: QuestionCounts; remainder: QuestionCounts } {
  const correct = Math.min(total.correct, limit.correct);
  const blankCount = Math.min(total.blankCount, limit.blankCount);
  const solved = correct + blankCount + Math.min(getWrongCount(total), getWrongCount(limit));
  return {
    share: { solved, correct, blankCount },
    remainder: {
      solved: total.solved - solved,
      correct: total.correct - correct,
      blankCount: total.blankCount - blankCount,
    },
  };
}
