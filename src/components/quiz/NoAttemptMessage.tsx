import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTranslator } from '@/hooks/useTranslator';

export function NoAttemptMessage(): ReactElement {
  const { t } = useTranslator();
  return (
    <MascotMessage
      title={t('ai.quiz.empty.title')}
      message={t('ai.quiz.empty.message')}
      action={{ label: t('ai.title'), onPress: () => router.dismissTo('/student/ai') }}
    />
  );
}
