import type { ExamTrack } from './records';

export type QuestionCounts = { solved: number; correct: number; blankCount: number };

export const ZERO_COUNTS: QuestionCounts = { solved: 0, correct: 0, blankCount: 0 };

/** How many wrong answers cancel one correct answer. */
const PENALTY_DIVISORS: Record<ExamTrack, number | null> = { YKS: 4, LGS: 3, School: null, General: null };

export function getWrongCount({ solved, correct, blankCount }: QuestionCounts): number {
  return solved - correct - blankCount;
}

/** Returns the whole percentage of correct answers, or null when `solved` is 0. */
export function getAccuracy({ solved, correct }: Pick<QuestionCounts, 'solved' | 'correct'>): number | null {
  return solved === 0 ? null : Math.round((correct * 100) / solved);
}

/** Returns the unrounded net score, or null when `examTrack` has no penalty for wrong answers. */
export function getNet(counts: QuestionCounts, examTrack: ExamTrack): number | null {
  const divisor = PENALTY_DIVISORS[examTrack];
  return divisor === null ? null : counts.correct - getWrongCount(counts) / divisor;
}

export const ANSWER_OUTCOMES = ['correct', 'wrong', 'blank'] as const;

export type AnswerOutcome = (typeof ANSWER_OUTCOMES)[number];

export function getOutcomeCount(counts: QuestionCounts, outcome: AnswerOutcome): number {
  return { correct: counts.correct, wrong: getWrongCount(counts), blank: counts.blankCount }[outcome];
}

/** Adds one answer, or removes one when `delta` is −1. Removing an outcome whose count is 0 changes nothing. */
export function applyOutcome(counts: QuestionCounts, outcome: AnswerOutcome, delta: 1 | -1): QuestionCounts {
  const change = Math.max(delta, -getOutcomeCount(counts, outcome));
  return {
    solved: counts.solved + change,
    correct: counts.correct + (outcome === 'correct' ? change : 0),
    blankCount: counts.blankCount + (outcome === 'blank' ? change : 0),
  };
}
