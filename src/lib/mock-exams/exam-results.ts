import { getNet, ZERO_COUNTS, type QuestionCounts } from '@/lib/question-counts';
import { compareNewestFirst } from '@/lib/questions/record-order';
import type { MockExam } from '@/lib/records';

import type { ExamSection } from './exam-formats';

/** A mock exam from the local store or, for a coach, from the server. */
export type ExamResult = Pick<MockExam, 'id' | 'createdAt' | 'examType' | 'title' | 'date' | 'sections'>;

/** `previousExam` is the latest earlier exam whose net is comparable; see `toComparableExam`. */
export type ExamComparison = { exam: ExamResult; previousExam: ExamResult | undefined };

type ScoredExam = Pick<MockExam, 'examType' | 'sections'>;

export function sumSections(sections: readonly QuestionCounts[]): QuestionCounts {
  return sections.reduce(
    (sum, section) => ({
      solved: sum.solved + section.solved,
      correct: sum.correct + section.correct,
      blankCount: sum.blankCount + section.blankCount,
    }),
    ZERO_COUNTS,
  );
}

/** The divisor follows `examType`, so a change of the student's track changes no stored exam's net. */
export function getExamNet({ examType, sections }: ScoredExam): number {
  const counts = sumSections(sections);
  return getNet(counts, examType === 'LGS' ? 'LGS' : 'YKS') ?? counts.correct;
}

/** Returns `exam` with only the test `sectionKey`, or undefined if that test was left out. */
export function narrowToTest(exam: ExamResult, sectionKey: string): ExamResult | undefined {
  const section = exam.sections.find((candidate) => candidate.sectionKey === sectionKey);
  return section && { ...exam, sections: [section] };
}

/** Returns the section of a single-test exam (branş denemesi), else undefined. YDT's one test is the whole exam. */
export function getSingleSection({ examType, sections }: ScoredExam): ExamSection | undefined {
  return sections.length === 1 && examType !== 'YDT' ? sections[0] : undefined;
}

/**
 * Returns the part of `exam` that compares on the test `sectionKey`, or on the total if that is undefined.
 * A single-test exam has no comparable total: 30 net of 40 would read as a fall from 80 net of 120.
 */
export function toComparableExam(exam: ExamResult, sectionKey: string | undefined): ExamResult | undefined {
  if (sectionKey !== undefined) return narrowToTest(exam, sectionKey);
  return getSingleSection(exam) ? undefined : exam;
}

/** Rounded to the two decimals shown, so that equal nets in thirds give exactly 0. Null without `previousExam`. */
export function getNetChange(exam: ScoredExam, previousExam: ScoredExam | undefined): number | null {
  return previousExam ? Number((getExamNet(exam) - getExamNet(previousExam)).toFixed(2)) : null;
}

/** Returns `exams` newest first, each with its predecessor. */
export function listExamComparisons(exams: readonly ExamResult[]): ExamComparison[] {
  const sortedExams = [...exams].sort(compareNewestFirst);
  return sortedExams.map((exam, examIndex) => {
    const sectionKey = getSingleSection(exam)?.sectionKey;
    const previousExam = sortedExams
      .slice(examIndex + 1)
      .find((candidate) => candidate.examType === exam.examType && toComparableExam(candidate, sectionKey));
    return { exam, previousExam: previousExam && toComparableExam(previousExam, sectionKey) };
  });
}
