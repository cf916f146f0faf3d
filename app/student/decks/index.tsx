import { useState, type ReactElement } from 'react';

import { DeckListView } from '@/components/decks/DeckListView';
import { DeckSheet } from '@/components/decks/DeckSheet';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function DecksRoute(): ReactElement {
  const { t } = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen>
      <DetailHeader
        title={t('decks.title')}
        action={<IconButton icon="add" label={t('decks.newDeck')} onPress={() => setIsSheetOpen(true)} />}
      />
      <DeckListView onAdd={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DeckSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
