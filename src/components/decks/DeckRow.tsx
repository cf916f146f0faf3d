import type { ReactElement } from 'react';

import { SubjectTile } from '@/components/study/SubjectTile';
import { Checkmark } from '@/components/ui/Checkmark';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useDeckTarget } from '@/hooks/decks/useDeckTarget';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { Deck } from '@/lib/records';
import { selectDeckCounts } from '@/services/decks/deck-selectors';

type Props = { deck: Deck; /** Makes the row a radio option. */ isSelected?: boolean; onPress: () => void };

export function DeckRow({ deck, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const { subject } = useTargetDetails(useDeckTarget(deck));
  const { cardCount, dueCount } = useAccountState((state) => selectDeckCounts(state, deck.id, today));
  const isOption = isSelected !== undefined;
  const dueTag = dueCount > 0 ? <Tag label={t('decks.dueCount', { count: dueCount })} color="minutes" /> : undefined;

  return (
    <ListRow
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      title={deck.title}
      subtitle={joinDetails([t('decks.cardCount', { count: cardCount }), subject?.name])}
      leading={subject ? <SubjectTile subject={subject} /> : <IconTile icon="albums" />}
      trailing={isOption ? <Checkmark shape="circle" isChecked={isSelected} /> : dueTag}
      onPress={onPress}
    />
  );
}
