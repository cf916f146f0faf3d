import type { ReactElement } from 'react';

import { GenerationForm } from '@/components/ai/GenerationForm';
import { useQuizFlow } from '@/hooks/quiz/useQuizFlow';
import type { Deck } from '@/lib/records';

import { QuizRun } from './QuizRun';
import { QuizSourceFields } from './QuizSourceFields';

type Props = { deck: Deck | undefined };

export function QuizFlowView({ deck }: Props): ReactElement {
  const { control, hasNotes, generation, quiz, attempt, submitSource, saveAnswers, returnToSource } = useQuizFlow(deck);

  if (quiz) {
    return <QuizRun questions={quiz.questions} attempt={attempt} onComplete={saveAnswers} onRestart={returnToSource} />;
  }
  return (
    <GenerationForm tool="quiz" generation={generation} hasNotes={hasNotes} onSubmit={submitSource}>
      <QuizSourceFields control={control} />
    </GenerationForm>
  );
}
