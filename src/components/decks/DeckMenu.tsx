import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useGoBack } from '@/hooks/useGoBack';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Deck } from '@/lib/records';
import { deleteDeck } from '@/services/decks/deck-actions';

import { DeckSheet } from './DeckSheet';

type Props = { deck: Deck };

/** The header button of a deck's screen, with the sheets that it opens. */
export function DeckMenu({ deck }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog, showToast } = useOverlays();
  const goBack = useGoBack();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);

  function deleteAndLeave(): void {
    goBack();
    deleteDeck(services, deck.id);
    showToast({ message: t('decks.deletion.done') });
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('decks.deletion.title', { title: deck.title }),
      message: t('decks.deletion.message'),
      actions: [{ label: t('common.delete'), variant: 'danger', onPress: deleteAndLeave }],
    });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={deck.title}
          actions={[
            { label: t('decks.editDeck'), icon: 'pencil', onPress: () => setOpenSheet('form') },
            { label: t('decks.deleteDeck'), icon: 'trash', isDestructive: true, onPress: confirmDeletion },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'form' && <DeckSheet deck={deck} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
