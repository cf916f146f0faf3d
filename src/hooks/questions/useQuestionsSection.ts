import { useState } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useProfile } from '@/hooks/useProfile';
import { EXAM_TYPES_BY_TRACK } from '@/lib/mock-exams/exam-formats';
import { selectRecords } from '@/services/storage/record-selectors';

type SectionName = 'log' | 'mockExams';

export type QuestionsSection = {
  sectionName: SectionName;
  setSectionName: (sectionName: SectionName) => void;
  canAddMockExam: boolean;
  /** Also true on a track without mock exams while exams from an earlier track remain. */
  hasMockExamSection: boolean;
};

export function useQuestionsSection(): QuestionsSection {
  const [sectionName, setSectionName] = useState<SectionName>('log');
  const canAddMockExam = EXAM_TYPES_BY_TRACK[useProfile().examTrack].length > 0;
  const hasMockExams = useAccountState((state) => selectRecords(state, 'mockExams').length > 0);
  const hasMockExamSection = canAddMockExam || hasMockExams;
  return { sectionName: hasMockExamSection ? sectionName : 'log', setSectionName, canAddMockExam, hasMockExamSection };
}
