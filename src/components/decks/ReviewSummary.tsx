import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/hooks/useAccountState';
import { useGoBack } from '@/hooks/useGoBack';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import type { ReviewSession } from '@/lib/decks/review-session';
import { toLocalDate } from '@/lib/local-date';
import { getAccuracy } from '@/lib/question-counts';
import { selectEarliestDueAt } from '@/services/decks/deck-selectors';
import { SPACE } from '@/theme/metrics';

type Props = { deckId: string | null; session: ReviewSession; onUndo: (() => void) | undefined };

export function ReviewSummary({ deckId, session: { completedCount, recalledCount }, onUndo }: Props): ReactElement {
  const { t, formatNumber, formatPercent, formatDay } = useTranslator();
  const goBack = useGoBack();
  const today = useToday();
  const nextDueAt = useAccountState((state) => selectEarliestDueAt(state, deckId));
  const hasReviewed = completedCount > 0;

  return (
    <>
      <ScreenScroll contentStyle={styles.content}>
        <HeroCard style={styles.hero}>
          <View style={styles.texts}>
            <Mascot pose="success" size={148} />
            <Text variant="title" color="onHero" role="heading" isCentered>
              {t(hasReviewed ? 'decks.review.finishedTitle' : 'decks.detail.caughtUp')}
            </Text>
            <Text color="onHero" isCentered>
              {t(hasReviewed ? 'decks.review.finishedMessage' : 'decks.review.nothingDueMessage')}
            </Text>
          </View>
          {hasReviewed && (
            <Row>
              <StatTile isOnHero label={t('decks.review.reviewed')} value={formatNumber(completedCount)} />
              <StatTile
                isOnHero
                label={t('decks.review.recalled')}
                value={formatPercent(getAccuracy({ solved: completedCount, correct: recalledCount }))}
              />
            </Row>
          )}
        </HeroCard>
        {nextDueAt !== undefined && (
          <ListCard>
            <ListRow
              title={t('decks.review.nextReview')}
              leading={<IconTile icon="calendar" />}
              trailing={<Text variant="value">{formatDay(toLocalDate(Date.parse(nextDueAt)), today)}</Text>}
            />
          </ListCard>
        )}
        {onUndo && (
          <Button label={t('decks.review.undo')} icon="arrow-undo" variant="plain" isCompact onPress={onUndo} />
        )}
      </ScreenScroll>
      <ScreenFooter>
        <DoubleTapGuard>
          <Button label={t('common.done')} onPress={goBack} />
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: SPACE.lg },
  hero: { gap: SPACE.lg, padding: SPACE.xl },
  texts: { alignItems: 'center', gap: SPACE.xs },
});
