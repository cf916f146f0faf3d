import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ExamForm } from '@/hooks/mock-exams/useExamForm';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { ANSWER_INPUT_WIDTH } from './AnswerCountInput';
import { TestInputRow } from './TestInputRow';

const COLUMNS = [
  { outcome: 'correct', color: 'success' },
  { outcome: 'wrong', color: 'danger' },
] as const;

type Props = { form: ExamForm };

export function TestInputsCard({ form }: Props): ReactElement {
  const { t } = useTranslator();
  const { tests } = form;

  return (
    <Card>
      <Row style={styles.columns}>
        <Text variant="caption" color="textSubdued" style={styles.label}>
          {t('mockExams.form.hint')}
        </Text>
        {COLUMNS.map(({ outcome, color }) => (
          <Text
            key={outcome}
            aria-hidden
            variant="caption"
            color={color}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {t(`common.counts.${outcome}`)}
          </Text>
        ))}
      </Row>
      {tests.map((test, testIndex) => (
        <TestInputRow key={test.sectionKey} form={form} test={test} nextTest={tests[testIndex + 1]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-end', marginBottom: -SPACE.xs },
  column: { width: ANSWER_INPUT_WIDTH },
  label: { flex: 1 },
});
