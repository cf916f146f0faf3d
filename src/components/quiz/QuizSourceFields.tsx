import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';

import { CountPicker } from '@/components/ai/CountPicker';
import { NotesField } from '@/components/ai/NotesField';
import { DeckField } from '@/components/decks/DeckField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { QUESTION_COUNT_OPTIONS } from '@/lib/quiz/quiz-questions';
import { selectDecks } from '@/services/decks/deck-selectors';
import { QUIZ_SOURCES, type QuizInput, type QuizRequest } from '@/services/quiz/quiz-schema';

type Props = { control: Control<QuizInput, unknown, QuizRequest> };

export function QuizSourceFields({ control }: Props): ReactElement {
  const { t } = useTranslator();
  const hasDecks = useAccountState((state) => selectDecks(state).length > 0);
  const { value: source, onChange: setSource } = useController({ control, name: 'source' }).field;
  const {
    field: { value: deckId, onChange: setDeckId },
    fieldState: deckState,
  } = useController({ control, name: 'deckId' });

  return (
    <>
      {(hasDecks || source === 'deck') && (
        <SegmentedControl
          label={t('ai.quiz.source')}
          options={QUIZ_SOURCES.map((value) => ({ value, label: t(`ai.quiz.sources.${value}`) }))}
          value={source}
          onChange={setSource}
        />
      )}
      {source === 'notes' ? (
        <NotesField control={control} name="notes" />
      ) : (
        <DeckField deckId={deckId} onChange={setDeckId} errorMessage={deckState.error?.message} />
      )}
      <Controller
        control={control}
        name="questionCount"
        render={({ field: { value, onChange } }) => (
          <CountPicker label={t('ai.quiz.count')} counts={QUESTION_COUNT_OPTIONS} value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
