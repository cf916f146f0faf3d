import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { selectQuizAttempts } from '@/services/quiz/attempt-selectors';

import { AttemptRow } from './AttemptRow';

const MAX_LISTED_COUNT = 3;

export function RecentAttemptsSection(): ReactElement | null {
  const { t } = useTranslator();
  const attempts = useAccountState(selectQuizAttempts);
  if (attempts.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t('ai.quiz.attempts')}
        trailing={
          attempts.length > MAX_LISTED_COUNT && (
            <Button
              label={t('common.seeAll')}
              accessibilityLabel={`${t('common.seeAll')}: ${t('ai.quiz.attempts')}`}
              variant="link"
              isCompact
              onPress={() => router.navigate('/student/ai/attempts')}
            />
          )
        }
      />
      <ListCard>
        {attempts.slice(0, MAX_LISTED_COUNT).map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </ListCard>
    </>
  );
}
