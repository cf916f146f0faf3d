import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useToday } from '@/hooks/useToday';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { BlockEndReason } from '@/lib/timer/timer-state';
import type { EndedBlock } from '@/services/timer/timer-selectors';
import type { MascotPose } from '@/theme/mascot-svg';
import { SPACE } from '@/theme/metrics';

const POSES: Record<BlockEndReason, MascotPose> = {
  completed: 'success',
  completedInBackground: 'success',
  endedEarly: 'idle',
  abandoned: 'break',
};

type Props = EndedBlock & { title: string };

export function BlockLogHeader({ title, session, reason }: Props): ReactElement {
  const { t, formatDay, formatDuration, formatTime } = useTranslator();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < 360;
  const { minutes, totals } = useTodayProgress();
  const { label: targetLabel } = useTargetDetails(session);
  const time = joinDetails([
    session.localDate !== today && formatDay(session.localDate, today),
    formatTime(Date.parse(session.endedAt)),
  ]);

  return (
    <>
      <Row gap={SPACE.md}>
        <Mascot pose={POSES[reason]} size={isNarrow ? 52 : 84} />
        <View style={styles.texts}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSubdued" numberOfLines={isNarrow ? 1 : 2}>
            {targetLabel}
          </Text>
          {reason === 'completedInBackground' && (
            <Text variant="caption" color="success">
              {t('timer.log.completedInBackground', { time })}
            </Text>
          )}
          {totals.sessionCount > 1 && (
            <Text variant="caption" color="minutes">
              {t('timer.log.todayTotal', { duration: formatDuration(minutes) })}
            </Text>
          )}
        </View>
      </Row>
      {reason === 'abandoned' && <Banner icon="pause-circle" message={t('timer.log.abandoned')} />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
