import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudentSummary } from '@/lib/coach/student-summaries';

type Props = { student: StudentSummary };

export function WeekFigureRow({ student: { week, streak } }: Props): ReactElement {
  const { formatDuration, formatNumber } = useTranslator();
  const { gradients } = useTheme();
  const figures = [
    { icon: 'time', color: 'minutes', text: formatDuration(week.minutes) },
    { icon: 'checkmark-done-circle', color: 'questions', text: formatNumber(week.questionCount) },
    { icon: 'flame', color: gradients.streak[1], text: formatNumber(streak) },
  ] as const;

  return (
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
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 },
});
