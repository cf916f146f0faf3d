import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GoalRing } from '@/components/study/GoalRing';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy, getNet } from '@/lib/question-counts';
import type { QuestionProgress } from '@/services/questions/question-progress';
import { SPACE } from '@/theme/metrics';

type Props = { progress: QuestionProgress };

function getGoalStatus({ solved, questionGoal }: QuestionProgress): 'noGoal' | 'remaining' | 'goalMet' {
  if (questionGoal === 0) return 'noGoal';
  return solved < questionGoal ? 'remaining' : 'goalMet';
}

export function CounterProgress({ progress }: Props): ReactElement {
  const { t, formatNumber, formatPercent } = useTranslator();
  const isNarrow = useWindowDimensions().width < 360;
  const net = getNet(progress, useProfile().examTrack);
  const goalStatus = getGoalStatus(progress);
  const isGoalMet = goalStatus === 'goalMet';

  return (
    <Row gap={isNarrow ? SPACE.md : SPACE.lg}>
      <GoalRing metric="questions" value={progress.solved} target={progress.questionGoal} size={isNarrow ? 96 : 112} />
      <View style={styles.summary}>
        <Row gap={SPACE.xs}>
          {isGoalMet && <Mascot pose="success" size={32} />}
          <Text variant={isNarrow ? 'label' : 'section'} color={isGoalMet ? 'success' : 'text'} style={styles.status}>
            {t(`questions.counter.${goalStatus}`, { count: progress.questionGoal - progress.solved })}
          </Text>
        </Row>
        <Row>
          {net !== null && <StatTile label={t('common.counts.net')} value={formatNumber(net)} />}
          <StatTile label={t('common.counts.accuracy')} value={formatPercent(getAccuracy(progress))} />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACE.sm },
  status: { flexShrink: 1 },
});
