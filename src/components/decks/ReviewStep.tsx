import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Text } from '@/components/ui/Text';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardRating } from '@/lib/decks/card-schedule';
import type { Flashcard } from '@/lib/records';
import { SPACE } from '@/theme/metrics';

import { RatingButtons } from './RatingButtons';
import { ReviewCardStack } from './ReviewCardStack';

type Props = { card: Flashcard; followingCardCount: number; onRate: (rating: CardRating) => void };

/** One card of a review. The ratings appear once its back has been seen. */
export function ReviewStep({ card, followingCardCount, onRate }: Props): ReactElement {
  const { t } = useTranslator();
  const padding = useScreenPadding();
  const [flipCount, setFlipCount] = useState(0);
  const isFlipped = flipCount % 2 === 1;
  const isAnswerUnseen = flipCount === 0;

  function flipCard(): void {
    AccessibilityInfo.announceForAccessibility(isFlipped ? card.front : card.back);
    setFlipCount(flipCount + 1);
  }

  return (
    <View style={[styles.step, padding]}>
      <ReviewCardStack card={card} isFlipped={isFlipped} followingCardCount={followingCardCount} onFlip={flipCard} />
      <DoubleTapGuard key={String(isAnswerUnseen)} style={styles.actions}>
        {isAnswerUnseen ? (
          <Button label={t('decks.review.showAnswer')} onPress={flipCard} />
        ) : (
          <>
            <Text variant="control" color="textSubdued" isCentered maxFontSizeMultiplier={1.3}>
              {t('decks.review.prompt')}
            </Text>
            <RatingButtons card={card} onRate={onRate} />
          </>
        )}
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: SPACE.md },
  // As tall as the ratings, so that the card keeps its size while it flips.
  actions: { minHeight: 112, justifyContent: 'center', gap: SPACE.md },
});
