import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useDeckTarget } from '@/hooks/decks/useDeckTarget';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { filterDueCards, isCardLearned } from '@/lib/decks/card-schedule';
import type { Deck, Flashcard } from '@/lib/records';
import { toSubjectIcon } from '@/lib/subject-style';

import { ReviewButton } from './ReviewButton';

type Props = { deck: Deck; cards: readonly Flashcard[] };

export function DeckHero({ deck, cards }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const { subject } = useTargetDetails(useDeckTarget(deck));
  const dueCount = filterDueCards(cards, useToday()).length;

  return (
    <HeroCard>
      <Row>
        <View style={styles.texts}>
          {subject && <Tag label={subject.name} icon={toSubjectIcon(subject.iconName)} color="onHero" />}
          <Text variant="heading" color="onHero">
            {dueCount > 0 ? t('decks.dueCards', { count: dueCount }) : t('decks.detail.caughtUp')}
          </Text>
        </View>
        <Mascot pose={dueCount > 0 ? 'focus' : 'success'} size={76} />
      </Row>
      <Row>
        <StatTile isOnHero label={t('decks.detail.total')} value={formatNumber(cards.length)} />
        <StatTile
          isOnHero
          label={t('decks.card.new')}
          value={formatNumber(cards.filter(({ schedule }) => schedule === null).length)}
        />
        <StatTile isOnHero label={t('decks.detail.learned')} value={formatNumber(cards.filter(isCardLearned).length)} />
      </Row>
      <ReviewButton label={t(dueCount > 0 ? 'decks.review.start' : 'decks.review.startEarly')} deckId={deck.id} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
