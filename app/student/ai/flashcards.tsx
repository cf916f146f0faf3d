import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FlashcardFlowView } from '@/components/ai/FlashcardFlowView';
import { Screen } from '@/components/ui/Screen';
import { useDeck } from '@/hooks/decks/useDeck';

export default function FlashcardsRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId?: string }>();
  const deck = useDeck(deckId);
  return (
    <Screen>
      <FlashcardFlowView deck={deck} />
    </Screen>
  );
}
