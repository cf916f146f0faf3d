import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { SaveButtonRow } from '@/components/ui/SaveButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';
import { createCardSchema } from '@/services/decks/deck-schemas';

type Props = { card?: CardText; onSave: (text: CardText) => void; onDelete?: () => void; onClose: () => void };

/** Edits the text of `card`, or writes any number of new cards. */
export function CardSheet({ card, onSave, onDelete, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(createCardSchema(t)),
    defaultValues: { front: card?.front ?? '', back: card?.back ?? '' },
  });

  function saveAndClose(text: CardText): void {
    onSave(text);
    onClose();
  }

  function saveAndReset(text: CardText): void {
    onSave(text);
    reset(undefined, { keepFieldsRef: true });
    setFocus('front');
  }

  return (
    <Sheet
      title={t(card ? 'decks.card.edit' : 'decks.card.add')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="front"
        label={t('decks.card.front')}
        placeholder={t('decks.card.frontPlaceholder')}
        multiline
      />
      <FormTextField
        control={control}
        name="back"
        label={t('decks.card.back')}
        placeholder={t('decks.card.backPlaceholder')}
        multiline
      />
      <SaveButtonRow onSave={handleSubmit(saveAndClose)} onDelete={onDelete} deleteLabel={t('decks.card.delete')} />
      {!card && <Button label={t('decks.card.saveAndAdd')} variant="secondary" onPress={handleSubmit(saveAndReset)} />}
    </Sheet>
  );
}
