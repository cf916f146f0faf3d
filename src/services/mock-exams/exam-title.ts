import type { Translate } from '@/i18n/translate';
import { getExamTest } from '@/lib/mock-exams/exam-formats';
import { getSingleSection, type ExamResult } from '@/lib/mock-exams/exam-results';

/** An untitled exam is named after its only test, or else after its type. */
export function getExamTitle(t: Translate, exam: Pick<ExamResult, 'title' | 'examType' | 'sections'>): string {
  if (exam.title !== '') return exam.title;
  const section = getSingleSection(exam);
  return t('mockExams.untitled', { name: section ? t(`mockExams.tests.${getExamTest(section).name}`) : exam.examType });
}
