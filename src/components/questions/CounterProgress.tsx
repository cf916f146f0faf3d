import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GoalRing } from '@/components/study/GoalRing';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy, getNet } from '@/lib/question-counts';
import { SPACE } from '@/theme/metrics';

const REGULAR_LAYOUT = { ringSize: 112, ringGap: SPACE.lg, tileGap: SPACE.sm, statusVariant: 'section' } as const;
const NARROW_LAYOUT = { ringSize: 92, ringGap: SPACE.md, tileGap: SPACE.xs, statusVariant: 'control' } as const;

function getGoalStatus(solved: number, questionGoal: number): 'noGoal' | 'remaining' | 'goalMet' {
  if (questionGoal === 0) return 'noGoal';
  return solved < questionGoal ? 'remaining' : 'goalMet';
}

export function CounterProgress(): ReactElement {
  const { t, formatNumber, formatPercent } = useTranslator();
  const { ringSize, ringGap, tileGap, statusVariant } =
    useWindowDimensions().width < 380 ? NARROW_LAYOUT : REGULAR_LAYOUT;
  const { totals, goal } = useTodayProgress();
  const questionGoal = goal?.dailyQuestionsGoal ?? 0;
  const net = getNet(totals, useProfile().examTrack);
  const goalStatus = getGoalStatus(totals.solved, questionGoal);
  const isGoalMet = goalStatus === 'goalMet';

  return (
    <Row gap={ringGap}>
      <GoalRing metric="questions" value={totals.solved} target={questionGoal} size={ringSize} />
      <View style={styles.summary}>
        <Row gap={SPACE.xs}>
          {isGoalMet && <Mascot pose="success" size={ringSize / 4} />}
          <Text variant={statusVariant} color={isGoalMet ? 'success' : 'text'} style={styles.status}>
            {t(`questions.counter.${goalStatus}`, { count: questionGoal - totals.solved })}
          </Text>
        </Row>
        <Row gap={tileGap}>
          {net !== null && <StatTile label={t('common.counts.net')} value={formatNumber(net)} />}
          <StatTile label={t('common.counts.accuracy')} value={formatPercent(getAccuracy(totals))} />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACE.sm },
  status: { flexShrink: 1 },
});
