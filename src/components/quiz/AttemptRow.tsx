import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { toLocalDate } from '@/lib/local-date';
import { getScoreBand } from '@/lib/quiz/quiz-questions';
import type { QuizAttempt } from '@/lib/records';

type Props = { attempt: QuizAttempt };

export function AttemptRow({ attempt }: Props): ReactElement {
  const { t, formatDay, formatTime } = useTranslator();
  const today = useToday();
  const title = useRecord('decks', attempt.deckId)?.title ?? t('ai.quiz.notesAttempt');
  const { score, items } = attempt;
  const takenAtMs = Date.parse(attempt.takenAt);
  const subtitle = joinDetails([formatDay(toLocalDate(takenAtMs), today), formatTime(takenAtMs)]);

  return (
    <ListRow
      aria-label={joinDetails([title, subtitle, t('ai.quiz.score', { score, total: items.length })])}
      title={title}
      subtitle={subtitle}
      leading={
        getScoreBand(attempt) === 'perfect' ? (
          <IconTile icon="trophy" color="streak" />
        ) : (
          <IconTile icon="help-circle" color="questions" />
        )
      }
      trailing={
        <Text variant="value">
          {score} / {items.length}
        </Text>
      }
      onPress={() => router.navigate(`/student/ai/attempts/${attempt.id}`)}
    />
  );
}
