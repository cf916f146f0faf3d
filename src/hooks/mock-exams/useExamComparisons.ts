import { useMemo } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { listExamComparisons, type ExamComparison } from '@/lib/mock-exams/exam-results';
import { selectRecords } from '@/services/storage/record-selectors';

/** Returns the student's mock exams, newest first. */
export function useExamComparisons(): ExamComparison[] {
  const exams = useAccountState((state) => selectRecords(state, 'mockExams'));
  return useMemo(() => listExamComparisons(exams), [exams]);
}
