import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GoalRing } from '@/components/study/GoalRing';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslator } from '@/hooks/useTranslator';
import type { DayProgress } from '@/lib/day-progress';
import { SPACE } from '@/theme/metrics';

import { StreakStrip } from './StreakStrip';

type Props = { progress: DayProgress; onEditGoal: () => void };

export function ProgressCard({ progress: { minutes, totals, goal, streak }, onEditGoal }: Props): ReactElement {
  const { t } = useTranslator();
  const ringSize = useWindowDimensions().width < 360 ? 112 : 124;
  const rings = [
    { metric: 'minutes', icon: 'time', value: minutes, target: goal?.dailyMinutesGoal ?? 0 },
    { metric: 'questions', icon: 'checkmark-done-circle', value: totals.solved, target: goal?.dailyQuestionsGoal ?? 0 },
  ] as const;

  return (
    <Card>
      {/* Not a screen reader stop, which would hide the rings' values; Settings has the same action. */}
      <Touchable accessible={false} role={undefined} onPress={onEditGoal} style={styles.rings}>
        {rings.map(({ icon, ...ring }) => (
          <View key={ring.metric} style={styles.ring}>
            <GoalRing {...ring} size={ringSize} />
            <Row gap={SPACE.xs} aria-hidden>
              <Icon name={icon} size={17} color={ring.metric} />
              <Text variant="label" color={ring.metric} maxFontSizeMultiplier={1.4}>
                {t(`home.${ring.metric}`)}
              </Text>
            </Row>
          </View>
        ))}
      </Touchable>
      <Divider />
      <StreakStrip streak={streak} />
    </Card>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', gap: SPACE.sm },
  ring: { flex: 1, alignItems: 'center', gap: SPACE.sm },
});
