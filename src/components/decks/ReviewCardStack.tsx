import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import type { Flashcard } from '@/lib/records';
import { RADII, SPACE } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { CardFace } from './CardFace';
import { DeckTag } from './DeckTag';

type Props = { card: Flashcard; isFlipped: boolean; followingCardCount: number; onFlip: () => void };

/** Longer text is set smaller, so that most cards need no scrolling. */
function getTextVariant(text: string): TextVariant {
  if (text.length <= 24) return 'display';
  return text.length <= 100 ? 'heading' : 'section';
}

/** A card with two faces, on top of the edges of the cards that follow it. */
export function ReviewCardStack({ card, isFlipped, followingCardCount, onFlip }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const flipProgress = useAnimatedProgress(isFlipped ? 1 : 0);

  return (
    <View style={styles.stack}>
      {followingCardCount > 1 && <View style={[styles.edge, styles.farEdge]} />}
      {followingCardCount > 0 && <View style={styles.edge} />}
      {/* On iOS a rotating face would cut through the edges if this view were flattened into their parent. */}
      <View collapsable={false} style={styles.faces}>
        <CardFace side="front" flipProgress={flipProgress} isShown={!isFlipped} onPress={onFlip}>
          <DeckTag deckId={card.deckId} />
          <Text variant={getTextVariant(card.front)} isCentered>
            {card.front}
          </Text>
          <Row gap={6}>
            <Icon name="sync" size={15} color="textSubdued" />
            <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.4}>
              {t('decks.review.flipHint')}
            </Text>
          </Row>
        </CardFace>
        <CardFace side="back" flipProgress={flipProgress} isShown={isFlipped} onPress={onFlip}>
          <DeckTag deckId={card.deckId} />
          <Text variant="section" color="textSubdued" isCentered numberOfLines={3}>
            {card.front}
          </Text>
          <View style={styles.divider} />
          <Text variant={getTextVariant(card.back)} isCentered>
            {card.back}
          </Text>
        </CardFace>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stack: { flex: 1, paddingTop: SPACE.xl },
  faces: { flex: 1 },
  edge: {
    position: 'absolute',
    top: 10,
    left: SPACE.lg,
    right: SPACE.lg,
    height: 80,
    opacity: 0.85,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  farEdge: { top: 0, left: SPACE.xxl, right: SPACE.xxl, opacity: 0.5 },
  divider: { width: 56, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
