import type { ReactElement } from 'react';

import { MockExamListView } from '@/components/mock-exams/MockExamListView';
import { QuestionLogView } from '@/components/questions/QuestionLogView';
import { QuestionsHeader } from '@/components/questions/QuestionsHeader';
import { Screen } from '@/components/ui/Screen';
import { useQuestionsSection } from '@/hooks/questions/useQuestionsSection';

export default function QuestionsRoute(): ReactElement {
  const section = useQuestionsSection();
  return (
    <Screen>
      <QuestionsHeader section={section} />
      {section.sectionName === 'log' ? <QuestionLogView /> : <MockExamListView />}
    </Screen>
  );
}
