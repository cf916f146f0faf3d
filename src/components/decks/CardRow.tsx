import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { toLocalDate } from '@/lib/local-date';
import type { Flashcard } from '@/lib/records';
import type { ColorName } from '@/theme/themes';

type Props = { card: Flashcard; onPress: () => void };

export function CardRow({ card, onPress }: Props): ReactElement {
  const { t, formatDay } = useTranslator();
  const today = useToday();

  function getStatus(): { label: string; color: ColorName } {
    if (card.schedule === null) return { label: t('decks.card.new'), color: 'primary' };
    const dueDate = toLocalDate(Date.parse(card.schedule.dueAt));
    if (dueDate <= today) return { label: t('decks.card.due'), color: 'minutes' };
    return { label: formatDay(dueDate, today), color: 'success' };
  }

  return (
    <ListRow
      title={card.front}
      subtitle={card.back}
      trailing={<Tag {...getStatus()} />}
      accessibilityHint={t('decks.card.edit')}
      onPress={onPress}
    />
  );
}
