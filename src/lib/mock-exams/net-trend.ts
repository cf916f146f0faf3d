import type { LocalDate } from '@/lib/local-date';
import { compareNewestFirst } from '@/lib/questions/record-order';

import { getExamNet, getNetChange, toComparableExam, type ExamResult } from './exam-results';

export type NetTrend = {
  /** Oldest first. */
  points: { date: LocalDate; net: number }[];
  latestNet: number;
  latestChange: number | null;
  bestNet: number;
  averageNet: number;
};

/**
 * Returns the trend of `exams`, which share a type: of the total, or of the test `sectionKey`.
 * An exam that is not comparable on it is skipped; null if none remains.
 */
export function getNetTrend(exams: readonly ExamResult[], sectionKey?: string): NetTrend | null {
  const sortedExams = exams.flatMap((exam) => toComparableExam(exam, sectionKey) ?? []).sort(compareNewestFirst);
  const [latestExam, previousExam] = sortedExams;
  if (!latestExam) return null;

  const points = sortedExams.map((exam) => ({ date: exam.date, net: getExamNet(exam) })).reverse();
  const nets = points.map(({ net }) => net);
  return {
    points,
    latestNet: getExamNet(latestExam),
    latestChange: getNetChange(latestExam, previousExam),
    bestNet: Math.max(...nets),
    averageNet: nets.reduce((sum, net) => sum + net) / nets.length,
  };
}
