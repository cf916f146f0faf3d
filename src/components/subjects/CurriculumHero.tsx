import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { countTopics, type SubjectProgress } from '@/lib/subjects/topic-progress';
import { SPACE } from '@/theme/metrics';

type Props = { subjects: readonly SubjectProgress[] };

/** Progress through the topics of all subjects. */
export function CurriculumHero({ subjects }: Props): ReactElement {
  const { t, formatNumber, formatPercent } = useTranslator();
  const { gradients } = useTheme();
  const { topicCount, doneCount, inProgressCount, needsWorkCount, donePercent } = countTopics(
    subjects.flatMap(({ topics }) => topics),
  );

  return (
    <HeroCard>
      <Row gap={SPACE.lg}>
        <ProgressRing isOnHero progress={donePercent / 100} size={84} strokeWidth={10} gradient={gradients.streak}>
          <Text variant="value" color="onHero" maxFontSizeMultiplier={1}>
            {formatPercent(donePercent)}
          </Text>
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="caption" color="onHero">
            {t('subjects.curriculumProgress')}
          </Text>
          <Text variant="heading" color="onHero">
            {topicCount === 0 ? t('subjects.noTopics') : t('subjects.doneTopics', { doneCount, count: topicCount })}
          </Text>
        </View>
      </Row>
      <Row>
        <StatTile isOnHero value={formatNumber(inProgressCount)} label={t('subjects.filters.in_progress')} />
        <StatTile isOnHero value={formatNumber(needsWorkCount)} label={t('subjects.filters.needsWork')} />
        <StatTile isOnHero value={formatNumber(topicCount - doneCount)} label={t('subjects.remaining')} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
