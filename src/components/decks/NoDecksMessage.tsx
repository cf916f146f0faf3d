import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTranslator } from '@/hooks/useTranslator';

type Props = { onAdd: () => void };

export function NoDecksMessage({ onAdd }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <MascotMessage
      title={t('decks.empty.title')}
      message={t('decks.empty.message')}
      action={{ label: t('decks.newDeck'), icon: 'add', onPress: onAdd }}
    />
  );
}
