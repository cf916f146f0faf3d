import { useState } from 'react';

import { useOverlays } from '@/hooks/useOverlays';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';

export type DraftCard = CardText & { id: number; isRemoved: boolean };

type DraftCards = {
  drafts: DraftCard[];
  editDraft: (id: number, text: CardText) => void;
  removeDraft: (id: number) => void;
};

/** Holds generated cards while the student checks them. A removal offers undo. */
export function useDraftCards(cards: readonly CardText[]): DraftCards {
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const [drafts, setDrafts] = useState(() => cards.map((card, id) => ({ ...card, id, isRemoved: false })));

  function updateDraft(id: number, changes: Partial<DraftCard>): void {
    setDrafts((currentDrafts) => currentDrafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)));
  }

  function removeDraft(id: number): void {
    updateDraft(id, { isRemoved: true });
    showToast({
      message: t('ai.cards.removed'),
      action: { label: t('common.undo'), onPress: () => updateDraft(id, { isRemoved: false }) },
    });
  }

  return { drafts: drafts.filter(({ isRemoved }) => !isRemoved), editDraft: updateDraft, removeDraft };
}
