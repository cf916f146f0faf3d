import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { NumberBadge } from '@/components/ui/NumberBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardText } from '@/lib/decks/card-schedule';
import { SIZES, SPACE } from '@/theme/metrics';

type Props = { card: CardText; cardNumber: number; onEdit: () => void; onRemove: () => void };

export function DraftCardRow({ card, cardNumber, onEdit, onRemove }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint={t('decks.card.edit')} onPress={onEdit} style={styles.content}>
        <NumberBadge number={cardNumber} />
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

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: SPACE.md, paddingRight: SPACE.xs },
  content: { flex: 1, minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1, gap: 2 },
});
