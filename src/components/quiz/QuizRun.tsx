import { useState, type ReactElement } from 'react';

import { ProgressHeader } from '@/components/decks/ProgressHeader';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useTranslator } from '@/hooks/useTranslator';
import type { QuizQuestion } from '@/lib/quiz/quiz-questions';
import type { QuizAttempt } from '@/lib/records';
import type { QuizItem } from '@/services/api/generated/types.gen';

import { AttemptView } from './AttemptView';
import { QuizQuestionStep } from './QuizQuestionStep';

type Props = {
  questions: readonly QuizQuestion[];
  /** The saved attempt, once `onComplete` has stored it. */
  attempt: QuizAttempt | undefined;
  /** Called with the last answer, so that leaving before the result loses nothing. */
  onComplete: (items: QuizItem[]) => void;
  onRestart: () => void;
};

/** Asks `questions` one at a time, then shows the result. */
export function QuizRun({ questions, attempt, onComplete, onRestart }: Props): ReactElement {
  const { t } = useTranslator();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [items, setItems] = useState<QuizItem[]>([]);
  const question = questions[questionIndex];

  function recordAnswer(item: QuizItem): void {
    const answeredItems = [...items, item];
    setItems(answeredItems);
    if (answeredItems.length === questions.length) onComplete(answeredItems);
  }

  if (!question) {
    return (
      <>
        <DetailHeader title={t('ai.quiz.result')} />
        <AttemptView attempt={attempt} />
        <ScreenFooter>
          <DoubleTapGuard>
            <Button label={t('ai.quiz.another')} icon="refresh" onPress={onRestart} />
          </DoubleTapGuard>
        </ScreenFooter>
      </>
    );
  }

  return (
    <>
      <ProgressHeader position={questionIndex + 1} total={questions.length} />
      <QuizQuestionStep
        key={questionIndex}
        question={question}
        questionNumber={questionIndex + 1}
        chosenIndex={items[questionIndex]?.chosenIndex}
        continueLabel={t(items.length === questions.length ? 'ai.quiz.showResult' : 'ai.quiz.next')}
        onChoose={(chosenIndex) => recordAnswer({ ...question, chosenIndex })}
        onContinue={() => setQuestionIndex(questionIndex + 1)}
      />
    </>
  );
}
