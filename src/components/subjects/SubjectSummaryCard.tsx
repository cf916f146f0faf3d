import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudyTotals } from '@/lib/study-totals';
import { toSubjectIcon } from '@/lib/subject-style';
import { countTopics, type SubjectProgress } from '@/lib/subjects/topic-progress';
import { SPACE } from '@/theme/metrics';
import { getSubjectColor } from '@/theme/themes';

import { TotalsTiles } from './TotalsTiles';

type Props = { progress: SubjectProgress; totals: StudyTotals };

export function SubjectSummaryCard({ progress: { subject, topics }, totals }: Props): ReactElement {
  const { t } = useTranslator();
  const color = getSubjectColor(useTheme(), subject.colorIndex);
  const { topicCount, doneCount, inProgressCount, donePercent } = countTopics(topics);

  return (
    <Card>
      <Row gap={SPACE.lg}>
        <ProgressRing progress={donePercent / 100} size={84} strokeWidth={10} gradient={[color, color]}>
          <Icon name={toSubjectIcon(subject.iconName)} size={30} color={color} />
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="heading">
            {topicCount === 0 ? t('subjects.noTopics') : t('subjects.doneTopics', { doneCount, count: topicCount })}
          </Text>
          {inProgressCount > 0 && (
            <Text variant="caption" color="textSubdued">
              {t('subjects.inProgressCount', { count: inProgressCount })}
            </Text>
          )}
        </View>
      </Row>
      <TotalsTiles totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
