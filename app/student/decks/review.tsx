import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReviewView } from '@/components/decks/ReviewView';
import { Screen } from '@/components/ui/Screen';

export default function ReviewRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId?: string }>();
  return (
    <Screen>
      <ReviewView deckId={deckId ?? null} />
    </Screen>
  );
}
