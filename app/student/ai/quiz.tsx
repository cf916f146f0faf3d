import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuizFlowView } from '@/components/quiz/QuizFlowView';
import { Screen } from '@/components/ui/Screen';
import { useDeck } from '@/hooks/decks/useDeck';

export default function QuizRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId?: string }>();
  const deck = useDeck(deckId);
  return (
    <Screen>
      <QuizFlowView deck={deck} />
    </Screen>
  );
}
