import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslator } from '@/hooks/useTranslator';
import { needsAttention, type StudentSummary } from '@/lib/coach/student-summaries';
import { formatAttentionReason } from '@/services/coach/coach-labels';
import { SIZES, SPACE } from '@/theme/metrics';

import { AttentionTags } from './AttentionTags';
import { WeekFigureRow } from './WeekFigureRow';
import { WeekSparkline } from './WeekSparkline';

type Props = { student: StudentSummary };

export function StudentSummaryCard({ student }: Props): ReactElement {
  const translator = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < 360;
  const { t, formatDuration } = translator;
  const { id, displayName, week, streak, attentionReasons } = student;
  const label = [
    displayName,
    ...attentionReasons.map((reason) => formatAttentionReason(translator, reason)),
    `${t('stats.week.current')}: ${formatDuration(week.minutes)}`,
    t('common.units.questions', { count: week.questionCount }),
    t('home.streakLabel', { count: streak }),
  ].join(', ');

  return (
    <Touchable aria-label={label} onPress={() => router.navigate(`/coach/student/${id}`)} style={styles.item}>
      <Card style={styles.card}>
        <Avatar name={displayName} />
        <View style={styles.content}>
          <Row style={!isNarrow && styles.summary}>
            <View style={styles.texts}>
              <Text variant="button" numberOfLines={fontScale > 1 ? undefined : 2}>
                {displayName}
              </Text>
              {!isNarrow && <WeekFigureRow student={student} />}
            </View>
            <WeekSparkline dailyMinutes={week.dailyMinutes} />
          </Row>
          {isNarrow && <WeekFigureRow student={student} />}
          {needsAttention(student) && <AttentionTags reasons={attentionReasons} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACE.md },
  card: { flexDirection: 'row', padding: 14 },
  content: { flex: 1, gap: 6 },
  summary: { minHeight: SIZES.touchTarget },
  texts: { flex: 1 },
});
