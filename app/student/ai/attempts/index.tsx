import type { ReactElement } from 'react';

import { AttemptListView } from '@/components/quiz/AttemptListView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function AttemptsRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('ai.quiz.attempts')} />
      <AttemptListView />
    </Screen>
  );
}
