import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useDeck } from '@/hooks/decks/useDeck';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDecks } from '@/services/decks/deck-selectors';

import { DeckRow } from './DeckRow';

type Props = { deckId: string | null; onChange: (deckId: string) => void; errorMessage?: string };

/** A form field that picks one of the student's decks. */
export function DeckField({ deckId, onChange, errorMessage }: Props): ReactElement {
  const { t } = useTranslator();
  const decks = useAccountState(selectDecks);
  const selectedDeck = useDeck(deckId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseDeck(id: string): void {
    setIsSheetOpen(false);
    onChange(id);
  }

  return (
    <>
      <SelectField
        label={t('decks.deck')}
        valueText={selectedDeck?.title ?? null}
        placeholder={t('decks.chooseDeck')}
        icon="albums"
        errorMessage={errorMessage}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('decks.chooseDeck')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('decks.title')}>
            {decks.map((deck) => (
              <DeckRow key={deck.id} deck={deck} isSelected={deck.id === deckId} onPress={() => chooseDeck(deck.id)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
