import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { DeckField } from '@/components/decks/DeckField';
import { DeckFormFields } from '@/components/decks/DeckFormFields';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useDeck } from '@/hooks/decks/useDeck';
import { useDeckForm } from '@/hooks/decks/useDeckForm';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Deck, FieldsOf, StudyTarget } from '@/lib/records';
import { selectDecks } from '@/services/decks/deck-selectors';

import { PrivacyNote } from './PrivacyNote';

type Props = {
  /** Preselected as the destination. */
  initialDeck: Deck | undefined;
  /** Sets the default name and topic of a new deck. Without `initialDeck`, a deck of its topic is preselected. */
  target: StudyTarget | null;
  onSelect: (deckId: string) => void;
  onClose: () => void;
};

/** Creates a deck or picks an existing one. It calls `onClose` before `onSelect`. */
export function SaveCardsSheet({ initialDeck, target, onSelect, onClose }: Props): ReactElement {
  const { records } = useServices();
  const { t } = useTranslator();
  const decks = useAccountState(selectDecks);
  const { subject, topic } = useTargetDetails(target);
  const { control, formState, handleSubmit } = useDeckForm({
    title: topic?.name ?? subject?.name ?? '',
    target: topic ? target : null,
  });
  const defaultDeck = initialDeck ?? decks.find(({ topicId }) => topicId === topic?.id);
  const [destination, setDestination] = useState(defaultDeck ? 'existing' : 'new');
  const [newDeckId] = useState(() => createUuid());
  const [existingDeckId, setExistingDeckId] = useState(defaultDeck?.id ?? null);
  const existingDeck = useDeck(existingDeckId);

  function selectDeck(deckId: string): void {
    onClose();
    onSelect(deckId);
  }

  function createDeck(fields: FieldsOf<'decks'>): void {
    records.saveRecord('decks', newDeckId, fields);
    selectDeck(newDeckId);
  }

  return (
    <Sheet title={t('ai.cards.saveTitle')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      {decks.length > 0 && (
        <SegmentedControl
          label={t('ai.cards.saveTitle')}
          options={[
            { value: 'new', label: t('decks.newDeck') },
            { value: 'existing', label: t('ai.cards.existingDeck') },
          ]}
          value={destination}
          onChange={setDestination}
        />
      )}
      {destination === 'new' ? (
        <>
          <DeckFormFields control={control} />
          <Button label={t('common.save')} onPress={handleSubmit(createDeck)} />
        </>
      ) : (
        <>
          <DeckField deckId={existingDeckId} onChange={setExistingDeckId} />
          <Button
            label={t('common.save')}
            isDisabled={!existingDeck}
            onPress={() => existingDeck && selectDeck(existingDeck.id)}
          />
        </>
      )}
      <PrivacyNote />
    </Sheet>
  );
}
