import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDecks } from '@/services/decks/deck-selectors';

import { DeckRow } from './DeckRow';
import { DeckSheet } from './DeckSheet';
import { NoDecksMessage } from './NoDecksMessage';

const MAX_LISTED_COUNT = 5;

/** The newest decks, as cards for a column. */
export function DecksSection(): ReactElement {
  const { t } = useTranslator();
  const decks = useAccountState(selectDecks);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SectionTitle
        title={t('decks.title')}
        trailing={
          decks.length > MAX_LISTED_COUNT && (
            <Button
              label={t('common.seeAll')}
              accessibilityLabel={`${t('common.seeAll')}: ${t('decks.title')}`}
              variant="link"
              isCompact
              onPress={() => router.navigate('/student/decks')}
            />
          )
        }
      />
      {decks.length === 0 ? (
        <NoDecksMessage onAdd={() => setIsSheetOpen(true)} />
      ) : (
        <ListCard>
          {decks.slice(0, MAX_LISTED_COUNT).map((deck) => (
            <DeckRow key={deck.id} deck={deck} onPress={() => router.navigate(`/student/decks/${deck.id}`)} />
          ))}
          <ListRow
            title={t('decks.newDeck')}
            titleColor="primary"
            leading={<IconTile icon="add" />}
            trailing={null}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      )}
      {isSheetOpen && <DeckSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
