import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AttemptView } from '@/components/quiz/AttemptView';
import { DeleteAttemptButton } from '@/components/quiz/DeleteAttemptButton';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/hooks/useRecord';
import { useTranslator } from '@/hooks/useTranslator';

export default function AttemptRoute(): ReactElement {
  const { t } = useTranslator();
  const { id } = useLocalSearchParams<{ id: string }>();
  const attempt = useRecord('quizAttempts', id);
  return (
    <Screen>
      <DetailHeader
        title={t('ai.quiz.result')}
        action={attempt?.deletedAt === null && <DeleteAttemptButton attemptId={id} />}
      />
      <AttemptView attempt={attempt} />
    </Screen>
  );
}
