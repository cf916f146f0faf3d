import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { needsAttention, type StudentSummary } from '@/lib/coach/student-summaries';
import { formatAttentionReason } from '@/services/coach/coach-labels';
import { SIZES, SPACE } from '@/theme/metrics';

import { AttentionTags } from './AttentionTags';
import { WeekSparkline } from './WeekSparkline';

type Props = { student: StudentSummary };

export function StudentSummaryCard({ student }: Props): ReactElement {
  const translator = useTranslator();
  const { t, formatDuration, formatNumber } = translator;
  const { id, displayName, week, streak, attentionReasons } = student;
  const figures = [
    { icon: 'time', color: 'minutes', text: formatDuration(week.minutes) },
    { icon: 'checkmark-done-circle', color: 'questions', text: formatNumber(week.questionCount) },
    { icon: 'flame', color: useTheme().gradients.streak[1], text: formatNumber(streak) },
  ] as const;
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
          <Row style={styles.summary}>
            <View style={styles.texts}>
              <Text variant="button" numberOfLines={2}>
                {displayName}
              </Text>
              <View style={styles.figures}>
                {figures.map(({ icon, color, text }) => (
                  <Row key={icon} gap={3}>
                    <Icon name={icon} size={15} color={color} />
                    <Text variant="caption" color="textSubdued">
                      {text}
                    </Text>
                  </Row>
                ))}
              </View>
            </View>
            <WeekSparkline dailyMinutes={week.dailyMinutes} />
          </Row>
          {needsAttention(student) && <AttentionTags reasons={attentionReasons} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: SPACE.md },
  card: { flexDirection: 'row', padding: 14 },
  content: { flex: 1, gap: SPACE.sm },
  summary: { minHeight: SIZES.touchTarget },
  texts: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 },
});
