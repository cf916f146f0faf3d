import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/hooks/useAccountState';
import { useToday } from '@/hooks/useToday';
import { useTodayProgress } from '@/hooks/useTodayProgress';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { selectSessionsOn } from '@/services/history/session-selectors';

import { SessionSegment } from './SessionSegment';

/** Today's sessions in their subjects' colors, each as wide as it was long, with the way to the history. */
export function TodaySessions(): ReactElement {
  const { t, formatDuration } = useTranslator();
  const today = useToday();
  const sessions = useAccountState((state) => selectSessionsOn(state, today));
  const { minutes, totals } = useTodayProgress();
  const summary = joinDetails([
    t('history.sessionCount', { count: sessions.length }),
    t('common.units.questions', { count: totals.solved }),
  ]);

  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.texts}>
          <Text variant="label">{joinDetails([t('common.today'), minutes > 0 && formatDuration(minutes)])}</Text>
          <Text variant="caption" color="textSubdued">
            {sessions.length > 0 ? summary : t('timer.today.empty')}
          </Text>
        </View>
        <Button
          icon="time"
          label={t('timer.today.history')}
          variant="secondary"
          isCompact
          onPress={() => router.navigate('/student/history')}
        />
      </Row>
      {sessions.length > 0 && (
        <Row gap={3} aria-hidden style={styles.segments}>
          {sessions.map((session) => (
            <SessionSegment key={session.id} session={session} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  texts: { flex: 1 },
  segments: { flexDirection: 'row-reverse', overflow: 'hidden' },
});
