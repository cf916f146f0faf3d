import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { isAnsweredCorrectly } from '@/lib/quiz/quiz-questions';
import type { QuizItem } from '@/services/api/generated/types.gen';
import { RADII, SPACE } from '@/theme/metrics';

type Props = { item: QuizItem };

export function AnsweredItemCard({ item }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const chosenLine = {
    label: t('ai.quiz.yourAnswer'),
    optionIndex: item.chosenIndex,
    icon: 'close-circle',
    color: 'danger',
  } as const;
  const correctLine = {
    label: t('ai.quiz.correctAnswer'),
    optionIndex: item.answerIndex,
    icon: 'checkmark-circle',
    color: 'success',
  } as const;
  const lines = isAnsweredCorrectly(item) ? [correctLine] : [chosenLine, correctLine];

  return (
    <Card style={styles.card}>
      <Text variant="label">{item.question}</Text>
      {lines.map(({ label, optionIndex, icon, color }) => (
        <Row key={label} accessible style={styles.line}>
          <Icon name={icon} color={color} />
          <View style={styles.texts}>
            <Text variant="tag" color={color}>
              {label}
            </Text>
            <Text>{item.options[optionIndex]}</Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACE.sm },
  line: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
  texts: { flex: 1 },
}));
