import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { attemptId: string };

export function DeleteAttemptButton({ attemptId }: Props): ReactElement {
  const { t } = useTranslator();
  const goBack = useGoBack();
  const deleteWithUndo = useDeleteWithUndo();

  function deleteAttempt(): void {
    goBack();
    deleteWithUndo('quizAttempts', attemptId, t('ai.quiz.deleted'));
  }

  return <IconButton icon="trash-outline" label={t('ai.quiz.delete')} onPress={deleteAttempt} />;
}
