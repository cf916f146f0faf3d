import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useOverlays } from '@/hooks/useOverlays';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';
import type { NewCard } from '@/services/decks/deck-actions';

export type DraftCard = NewCard & { isRemoved: boolean };

type DraftCards = {
  drafts: DraftCard[];
  editDraft: (id: string, text: CardText) => void;
  removeDraft: (id: string) => void;
};

/** Holds generated cards while the student checks them. A removal offers undo. */
export function useDraftCards(cards: readonly CardText[]): DraftCards {
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const [drafts, setDrafts] = useState(() => cards.map((card) => ({ ...card, id: createUuid(), isRemoved: false })));

  function updateDraft(id: string, changes: Partial<DraftCard>): void {
    setDrafts((currentDrafts) => currentDrafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)));
  }

  function removeDraft(id: string): void {
    updateDraft(id, { isRemoved: true });
    showToast({
      message: t('ai.cards.removed'),
      action: { label: t('common.undo'), onPress: () => updateDraft(id, { isRemoved: false }) },
    });
  }

  return { drafts: drafts.filter(({ isRemoved }) => !isRemoved), editDraft: updateDraft, removeDraft };
}
