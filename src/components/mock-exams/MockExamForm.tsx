import type { ReactElement } from 'react';

import { StudyDateField } from '@/components/questions/StudyDateField';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useExamForm } from '@/hooks/mock-exams/useExamForm';
import { useTranslator } from '@/hooks/useTranslator';
import type { ExamResult } from '@/lib/mock-exams/exam-results';

import { ExamFormFooter } from './ExamFormFooter';
import { TestInputsCard } from './TestInputsCard';

type Props = { exam?: ExamResult; onSaved: (examId: string) => void };

/** Edits `exam`, whose type is fixed, or adds an exam of one of the track's types. */
export function MockExamForm({ exam, onSaved }: Props): ReactElement {
  const { t } = useTranslator();
  const form = useExamForm({ exam, onSaved });
  const { examTypes, examType, changeExamType } = form;

  return (
    <>
      <ScreenScroll>
        {examTypes.length > 1 && (
          <SegmentedControl
            label={t('mockExams.examType')}
            options={examTypes.map((type) => ({ value: type, label: type }))}
            value={examType}
            onChange={changeExamType}
          />
        )}
        <TestInputsCard form={form} />
        <Card>
          <StudyDateField control={form.control} name="date" />
          <FormTextField
            control={form.control}
            name="title"
            label={t('mockExams.form.name')}
            placeholder={t('mockExams.form.namePlaceholder')}
            icon="document-text"
            autoCapitalize="words"
            returnKeyType="done"
          />
        </Card>
      </ScreenScroll>
      <ExamFormFooter form={form} />
    </>
  );
}
