import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTranslator } from '@/hooks/useTranslator';
import { EXAM_TESTS, EXAM_TYPES_BY_TRACK, type ExamType } from '@/lib/mock-exams/exam-formats';
import { getSingleSection, narrowToTest, type ExamResult } from '@/lib/mock-exams/exam-results';
import { getNetTrend } from '@/lib/mock-exams/net-trend';
import { compareNewestFirst } from '@/lib/questions/record-order';

import { NetTrendSummary } from './NetTrendSummary';

type Props = { exams: readonly ExamResult[] };

/** The net trend of one exam type, at first the newest exam's, in total or for one test. Nothing without `exams`. */
export function MockExamTrend({ exams }: Props): ReactElement | null {
  const { t } = useTranslator();
  const [selectedType, setSelectedType] = useState<ExamType>();
  const [selectedKey, setSelectedKey] = useState<string>();
  const examTypes = Object.values(EXAM_TYPES_BY_TRACK)
    .flat()
    .filter((type) => exams.some((exam) => exam.examType === type));
  const examType = examTypes.find((type) => type === selectedType) ?? [...exams].sort(compareNewestFirst)[0]?.examType;
  const examsOfType = exams.filter((exam) => exam.examType === examType);
  const tests = EXAM_TESTS.filter((test) => examsOfType.some((exam) => narrowToTest(exam, test.sectionKey)));
  const hasTotal = examsOfType.some((exam) => !getSingleSection(exam));
  const shownTest = tests.find((test) => test.sectionKey === selectedKey) ?? (hasTotal ? undefined : tests[0]);
  const trend = getNetTrend(examsOfType, shownTest?.sectionKey);
  if (!examType || !trend) return null;

  return (
    <Card>
      {examTypes.length > 1 && (
        <SegmentedControl
          label={t('mockExams.examType')}
          options={examTypes.map((type) => ({ value: type, label: type }))}
          value={examType}
          onChange={setSelectedType}
        />
      )}
      <NetTrendSummary examType={examType} test={shownTest} trend={trend} />
      {tests.length > 1 && (
        <ChipRow>
          {hasTotal && (
            <Chip
              label={t('mockExams.trend.total')}
              isSelected={!shownTest}
              onPress={() => setSelectedKey(undefined)}
            />
          )}
          {tests.map((test) => (
            <Chip
              key={test.sectionKey}
              label={t(`mockExams.tests.${test.name}`)}
              isSelected={test === shownTest}
              onPress={() => setSelectedKey(test.sectionKey)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
