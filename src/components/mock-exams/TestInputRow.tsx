import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ExamForm } from '@/hooks/mock-exams/useExamForm';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { ExamTest } from '@/lib/mock-exams/exam-formats';
import { getExamNet } from '@/lib/mock-exams/exam-results';
import { parseTestInput } from '@/services/mock-exams/exam-schema';
import { SPACE } from '@/theme/metrics';

import { AnswerCountInput } from './AnswerCountInput';

type Props = { form: ExamForm; test: ExamTest; nextTest: ExamTest | undefined };

export function TestInputRow({ form: { control, examType, setFocus }, test, nextTest }: Props): ReactElement {
  const { t } = useTranslator();
  const { sectionKey } = test;
  const section = parseTestInput(t, test, useWatch({ control, name: `tests.${sectionKey}` }))?.data;
  const errors = useFormState({ control }).errors.tests?.[sectionKey];
  const testName = t(`mockExams.tests.${test.name}`);

  return (
    <View style={styles.row}>
      <Row>
        <View style={styles.texts}>
          <Text variant="label">{testName}</Text>
          <Text variant="caption" color={section ? 'questions' : 'textSubdued'}>
            {section
              ? joinDetails([
                  t('questions.netValue', { net: getExamNet({ examType, sections: [section] }) }),
                  t('questions.outcomeCounts.blank', { count: section.blankCount }),
                ])
              : t('common.units.questions', { count: test.questionCount })}
          </Text>
        </View>
        <AnswerCountInput
          control={control}
          sectionKey={sectionKey}
          outcome="correct"
          label={`${testName}: ${t('common.counts.correct')}`}
          onNext={() => setFocus(`tests.${sectionKey}.wrong`)}
        />
        <AnswerCountInput
          control={control}
          sectionKey={sectionKey}
          outcome="wrong"
          label={`${testName}: ${t('common.counts.wrong')}`}
          onNext={nextTest && (() => setFocus(`tests.${nextTest.sectionKey}.correct`))}
        />
      </Row>
      <FieldError message={errors?.correct?.message ?? errors?.wrong?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  texts: { flex: 1 },
});
