import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useOutcomeSummary } from '@/hooks/questions/useOutcomeSummary';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getExamTest, type ExamSection } from '@/lib/mock-exams/exam-formats';
import { getExamNet, getNetChange, narrowToTest, type ExamComparison } from '@/lib/mock-exams/exam-results';
import { ANSWER_OUTCOMES, getOutcomeCount } from '@/lib/question-counts';
import { RADII, SPACE } from '@/theme/metrics';

import { NetChangeTag } from './NetChangeTag';

type Props = ExamComparison & { section: ExamSection };

export function TestResultRow({ exam, previousExam, section }: Props): ReactElement {
  const { t, formatNumber } = useTranslator();
  const { colors, gradients } = useTheme();
  const outcomeSummary = useOutcomeSummary(section);
  const testResult = { examType: exam.examType, sections: [section] };
  const previousResult = previousExam && narrowToTest(previousExam, section.sectionKey);
  const outcomeColors = { correct: gradients.shortBreak[1], wrong: colors.danger, blank: colors.border };

  return (
    <View accessible style={styles.row}>
      <Row>
        <Text variant="label" style={styles.name}>
          {t(`mockExams.tests.${getExamTest(section).name}`)}
        </Text>
        <NetChangeTag change={getNetChange(testResult, previousResult)} />
        <Text variant="value" style={styles.net}>
          {formatNumber(getExamNet(testResult))}
        </Text>
      </Row>
      <Row gap={2} aria-hidden>
        {ANSWER_OUTCOMES.filter((outcome) => getOutcomeCount(section, outcome) > 0).map((outcome) => (
          <View
            key={outcome}
            style={[
              styles.segment,
              { flex: getOutcomeCount(section, outcome), backgroundColor: outcomeColors[outcome] },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSubdued">
        {outcomeSummary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: SPACE.md },
  name: { flex: 1 },
  net: { minWidth: 54, textAlign: 'right' },
  segment: { height: 8, borderRadius: RADII.pill },
});
