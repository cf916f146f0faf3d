import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';
import { RADII, SIZES, SPACE } from '@/theme/metrics';

type Props = { card: CardText; cardNumber: number; onEdit: () => void; onRemove: () => void };

export function DraftCardRow({ card, cardNumber, onEdit, onRemove }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint={t('decks.card.edit')} onPress={onEdit} style={styles.content}>
        <View style={styles.number}>
          <Text variant="control" color="primary" maxFontSizeMultiplier={1.2}>
            {cardNumber}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="label">{card.front}</Text>
          <Text color="textSubdued">{card.back}</Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="textSubdued"
        label={t('ai.cards.remove', { number: cardNumber })}
        onPress={onRemove}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: SPACE.md, paddingRight: SPACE.xs },
  content: { flex: 1, minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, gap: 2 },
}));
