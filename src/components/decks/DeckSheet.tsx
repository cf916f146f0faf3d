import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDeckForm } from '@/hooks/decks/useDeckForm';
import { useDeckTarget } from '@/hooks/decks/useDeckTarget';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Deck, FieldsOf } from '@/lib/records';

import { DeckFormFields } from './DeckFormFields';

type Props = { deck?: Deck; onClose: () => void };

/** Edits `deck`, or creates a deck and opens it. */
export function DeckSheet({ deck, onClose }: Props): ReactElement {
  const { records } = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const [deckId] = useState(() => deck?.id ?? createUuid());
  const { control, formState, handleSubmit } = useDeckForm({ title: deck?.title ?? '', target: useDeckTarget(deck) });

  function saveDeck(fields: FieldsOf<'decks'>): void {
    records.saveRecord('decks', deckId, fields);
    onClose();
    if (deck) showToast({ message: t('common.saved') });
    else router.navigate(`/student/decks/${deckId}`);
  }

  return (
    <Sheet title={t(deck ? 'decks.editDeck' : 'decks.newDeck')} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <DeckFormFields control={control} />
      <Button label={t('common.save')} onPress={handleSubmit(saveDeck)} />
    </Sheet>
  );
}
