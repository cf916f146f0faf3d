import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { Button } from '@/components/ui/Button';
import { CardListView } from '@/components/ui/CardListView';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccountState } from '@/hooks/useAccountState';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';
import type { Deck, Flashcard } from '@/lib/records';
import { addCard, editCard } from '@/services/decks/deck-actions';
import { selectDeckCards } from '@/services/decks/deck-selectors';

import { CardRow } from './CardRow';
import { CardSheet } from './CardSheet';
import { DeckAiButtons } from './DeckAiButtons';
import { DeckHero } from './DeckHero';

type Props = { deck: Deck };

export function DeckDetailView({ deck }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const deleteWithUndo = useDeleteWithUndo();
  const cards = useAccountState((state) => selectDeckCards(state, deck.id));
  const [editedCard, setEditedCard] = useState<Flashcard | null>(null);
  const [newCardId, setNewCardId] = useState<string | null>(null);
  const addAction = { label: t('decks.card.add'), icon: 'add', onPress: () => setNewCardId(createUuid()) } as const;

  function saveNewCard(id: string, text: CardText): void {
    addCard(services, deck.id, { ...text, id });
    setNewCardId(createUuid());
    showToast({ message: t('common.saved') });
  }

  function saveEditedCard(id: string, text: CardText): void {
    editCard(services, id, text);
    showToast({ message: t('common.saved') });
  }

  function deleteCard(id: string): void {
    setEditedCard(null);
    deleteWithUndo('cards', id, t('decks.card.deleted'));
  }

  return (
    <>
      <CardListView items={cards} renderRow={(card) => <CardRow card={card} onPress={() => setEditedCard(card)} />}>
        {cards.length > 0 ? (
          <DeckHero deck={deck} cards={cards} />
        ) : (
          <MascotMessage
            title={t('decks.detail.emptyTitle')}
            message={t('decks.detail.emptyMessage')}
            action={addAction}
          />
        )}
        <DeckAiButtons deckId={deck.id} cardCount={cards.length} />
        {cards.length > 0 && (
          <SectionTitle title={t('decks.detail.cards')} trailing={<Button {...addAction} variant="link" isCompact />} />
        )}
      </CardListView>
      {newCardId !== null && (
        <CardSheet onSave={(text) => saveNewCard(newCardId, text)} onClose={() => setNewCardId(null)} />
      )}
      {editedCard && (
        <CardSheet
          card={editedCard}
          onSave={(text) => saveEditedCard(editedCard.id, text)}
          onDelete={() => deleteCard(editedCard.id)}
          onClose={() => setEditedCard(null)}
        />
      )}
    </>
  );
}
