import type { Translate } from '@/i18n/translate';
import type { MockExam } from '@/lib/records';

export function getExamTitle(t: Translate, { title, examType }: Pick<MockExam, 'title' | 'examType'>): string {
  return title === '' ? t('mockExams.untitled', { examType }) : title;
}
