import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { HeroCard } from '@/components/ui/HeroCard';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy } from '@/lib/question-counts';
import { getScoreBand } from '@/lib/quiz/quiz-questions';
import type { QuizAttempt } from '@/lib/records';
import { SPACE } from '@/theme/metrics';

type Props = { attempt: QuizAttempt };

export function ScoreHero({ attempt }: Props): ReactElement {
  const { t, formatPercent } = useTranslator();
  const { gradients } = useTheme();
  const { score, items } = attempt;
  const band = getScoreBand(attempt);

  return (
    <HeroCard style={styles.hero}>
      <Row gap={SPACE.lg}>
        <ProgressRing isOnHero progress={score / items.length} size={124} strokeWidth={12} gradient={gradients.streak}>
          <Text variant="title" color="onHero" maxFontSizeMultiplier={1.1}>
            {formatPercent(getAccuracy({ solved: items.length, correct: score }))}
          </Text>
        </ProgressRing>
        <Mascot pose={band === 'low' ? 'focus' : 'success'} size={112} />
      </Row>
      <View>
        <Text variant="heading" color="onHero" role="heading" isCentered>
          {t(`ai.quiz.bands.${band}`)}
        </Text>
        <Text color="onHero" isCentered>
          {t('ai.quiz.score', { score, total: items.length })}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: SPACE.xl },
});
