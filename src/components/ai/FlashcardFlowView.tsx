import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { TargetField } from '@/components/study/TargetField';
import { useFlashcardFlow } from '@/hooks/ai/useFlashcardFlow';
import { useTranslator } from '@/hooks/useTranslator';
import type { Deck } from '@/lib/records';
import { CARD_COUNT_OPTIONS } from '@/services/ai/generate-cards';

import { CountPicker } from './CountPicker';
import { DraftCardsStep } from './DraftCardsStep';
import { GenerationForm } from './GenerationForm';
import { NotesField } from './NotesField';

type Props = { deck: Deck | undefined };

export function FlashcardFlowView({ deck }: Props): ReactElement {
  const { t } = useTranslator();
  const { control, target, hasNotes, generation, result, submitNotes, returnToNotes, confirmReturnToNotes, saveCards } =
    useFlashcardFlow(deck);

  if (result) {
    return (
      <DraftCardsStep
        result={result}
        initialDeck={deck}
        target={target}
        onSave={saveCards}
        onReturn={(draftCount) => (draftCount > 0 ? confirmReturnToNotes() : returnToNotes())}
      />
    );
  }

  return (
    <GenerationForm tool="cards" generation={generation} hasNotes={hasNotes} onSubmit={submitNotes}>
      <Controller
        control={control}
        name="target"
        render={({ field: { value, onChange } }) => (
          <TargetField value={value} onChange={onChange} onClear={() => onChange(null)} />
        )}
      />
      <NotesField control={control} name="notes" />
      <Controller
        control={control}
        name="cardCount"
        render={({ field: { value, onChange } }) => (
          <CountPicker label={t('ai.cards.count')} counts={CARD_COUNT_OPTIONS} value={value} onChange={onChange} />
        )}
      />
    </GenerationForm>
  );
}
