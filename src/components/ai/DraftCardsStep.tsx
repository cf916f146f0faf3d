import { useState, type ReactElement } from 'react';

import { CardSheet } from '@/components/decks/CardSheet';
import { MascotHero } from '@/components/setup/MascotHero';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useDraftCards, type DraftCard } from '@/hooks/ai/useDraftCards';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';
import type { Deck, StudyTarget } from '@/lib/records';
import type { GeneratedList } from '@/services/ai/run-generation';

import { DraftCardRow } from './DraftCardRow';
import { SaveCardsSheet } from './SaveCardsSheet';

type Props = {
  result: GeneratedList<CardText>;
  initialDeck: Deck | undefined;
  target: StudyTarget | null;
  onSave: (deckId: string, cards: readonly DraftCard[]) => void;
  /** Receives the number of cards that a return to the notes would discard. */
  onReturn: (draftCount: number) => void;
};

/** Lets the student edit and remove generated cards before any is stored. */
export function DraftCardsStep({ result, initialDeck, target, onSave, onReturn }: Props): ReactElement {
  const { t } = useTranslator();
  const { drafts, editDraft, removeDraft } = useDraftCards(result.items);
  const [editedDraft, setEditedDraft] = useState<DraftCard | null>(null);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const count = drafts.length;

  return (
    <>
      <DetailHeader title={t('ai.cards.title')} />
      <ScreenScroll>
        <MascotHero
          pose={count > 0 ? 'success' : 'idle'}
          title={t('ai.cards.ready', { count })}
          message={t('ai.cards.checkHint')}
        />
        {result.isPartial && <Banner icon="alert-circle" message={t('ai.cards.partial')} />}
        {drafts.map((draft, index) => (
          <DraftCardRow
            key={draft.id}
            card={draft}
            cardNumber={index + 1}
            onEdit={() => setEditedDraft(draft)}
            onRemove={() => removeDraft(draft.id)}
          />
        ))}
        <Button
          label={t('ai.cards.backToNotes')}
          icon="arrow-undo"
          variant="plain"
          isCompact
          onPress={() => onReturn(count)}
        />
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label={t('ai.cards.save', { count })}
          isDisabled={count === 0}
          onPress={() => setIsSaveSheetOpen(true)}
        />
      </ScreenFooter>
      {editedDraft && (
        <CardSheet
          card={editedDraft}
          onSave={(text) => editDraft(editedDraft.id, text)}
          onClose={() => setEditedDraft(null)}
        />
      )}
      {isSaveSheetOpen && (
        <SaveCardsSheet
          initialDeck={initialDeck}
          target={target}
          onSelect={(deckId) => onSave(deckId, drafts)}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
    </>
  );
}
