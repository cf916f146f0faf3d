import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import type { ExamForm } from '@/hooks/mock-exams/useExamForm';
import { useTranslator } from '@/hooks/useTranslator';
import { getExamNet } from '@/lib/mock-exams/exam-results';
import { parseTestInput } from '@/services/mock-exams/exam-schema';
import { SPACE } from '@/theme/metrics';

type Props = { form: ExamForm };

/** The total net of what was typed so far and the Save button, kept above the keyboard. */
export function ExamFormFooter({ form: { control, examType, tests, submitForm } }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const inputs = useWatch({ control, name: 'tests' });
  const sections = tests.flatMap((test) => parseTestInput(t, test, inputs[test.sectionKey])?.data ?? []);

  return (
    <ScreenFooter>
      <Card style={styles.card}>
        <View accessible style={styles.total}>
          <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.4}>
            {t('mockExams.totalNet')}
          </Text>
          <Text variant="title">{formatNumber(getExamNet({ examType, sections }))}</Text>
        </View>
        <Button label={t('common.save')} onPress={submitForm} style={styles.button} />
      </Card>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  total: { flex: 2, paddingLeft: SPACE.sm },
  button: { flex: 3 },
});
