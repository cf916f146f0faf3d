import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { ExamComparison } from '@/lib/mock-exams/exam-results';

import { useExamComparisons } from './useExamComparisons';

/**
 * Returns the exam of the route's `id` parameter, or undefined if there is none. An exam deleted while its
 * screen is open is still returned, so that the screen does not change as it closes and a form keeps its input.
 */
export function useRouteExam(): ExamComparison | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const comparison = useExamComparisons().find(({ exam }) => exam.id === id);
  const [lastComparison, setLastComparison] = useState(comparison);
  if (comparison && comparison !== lastComparison) setLastComparison(comparison);
  return lastComparison;
}
