import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeckDetailView } from '@/components/decks/DeckDetailView';
import { DeckMenu } from '@/components/decks/DeckMenu';
import { MissingDeckView } from '@/components/decks/MissingDeckView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useDeck } from '@/hooks/decks/useDeck';
import { useTranslator } from '@/hooks/useTranslator';

export default function DeckRoute(): ReactElement {
  const { t } = useTranslator();
  const { id } = useLocalSearchParams<{ id: string }>();
  const deck = useDeck(id);
  return (
    <Screen>
      <DetailHeader title={deck?.title ?? t('decks.deck')} action={deck && <DeckMenu deck={deck} />} />
      {deck ? <DeckDetailView deck={deck} /> : <MissingDeckView />}
    </Screen>
  );
}
