import { getNet, ZERO_COUNTS, type QuestionCounts } from '@/lib/question-counts';
import { compareNewestFirst } from '@/lib/questions/record-order';
import type { MockExam } from '@/lib/records';

/** A mock exam from the local store or, for a coach, from the server. */
export type ExamResult = Pick<MockExam, 'id' | 'createdAt' | 'examType' | 'title' | 'date' | 'sections'>;

/** `previousExam` is the latest earlier exam of the same type. */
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

/** Rounded to the two decimals shown, so that equal nets in thirds give exactly 0. Null without `previousExam`. */
export function getNetChange(exam: ScoredExam, previousExam: ScoredExam | undefined): number | null {
  return previousExam ? Number((getExamNet(exam) - getExamNet(previousExam)).toFixed(2)) : null;
}

/** Returns `exams` newest first, each with its predecessor. */
export function listExamComparisons(exams: readonly ExamResult[]): ExamComparison[] {
  const sortedExams = [...exams].sort(compareNewestFirst);
  return sortedExams.map((exam, examIndex) => ({
    exam,
    previousExam: sortedExams.slice(examIndex + 1).find(({ examType }) => examType === exam.examType),
  }));
}
