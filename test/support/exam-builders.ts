import { EXAM_TESTS } from '@/lib/mock-exams/exam-formats';
import type { MockExam } from '@/lib/records';

import { buildRecord } from './record-builders';

type Answers = Partial<Record<(typeof EXAM_TESTS)[number]['sectionKey'], readonly [correct: number, wrong: number]>>;

/** Returns a mock exam with the tests in `answers`, whose keys decide its type. */
export function buildExam(answers: Answers, overrides: Partial<MockExam> = {}): MockExam {
  const tests = EXAM_TESTS.filter(({ sectionKey }) => sectionKey in answers);
  const sections = tests.map(({ sectionKey, questionCount }) => {
    const [correct, wrong] = answers[sectionKey] ?? [0, 0];
    return { sectionKey, solved: questionCount, correct, blankCount: questionCount - correct - wrong };
  });
  return buildRecord('mockExams', { examType: tests[0]?.examType, sections, ...overrides });
}
