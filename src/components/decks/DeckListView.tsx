import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardListView } from '@/components/ui/CardListView';
import { useAccountState } from '@/hooks/useAccountState';
import { selectDecks } from '@/services/decks/deck-selectors';

import { DeckRow } from './DeckRow';
import { NoDecksMessage } from './NoDecksMessage';

type Props = { onAdd: () => void };

export function DeckListView({ onAdd }: Props): ReactElement {
  const decks = useAccountState(selectDecks);
  return (
    <CardListView
      items={decks}
      renderRow={(deck) => <DeckRow deck={deck} onPress={() => router.navigate(`/student/decks/${deck.id}`)} />}
    >
      {decks.length === 0 && <NoDecksMessage onAdd={onAdd} />}
    </CardListView>
  );
}
