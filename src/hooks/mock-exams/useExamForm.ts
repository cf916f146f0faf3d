import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOverlays } from '@/hooks/useOverlays';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { listExamTests, type ExamTest, type ExamType } from '@/lib/mock-exams/exam-formats';
import type { ExamResult } from '@/lib/mock-exams/exam-results';
import { createExamSchema, toTestInputs, type ExamInput, type ExamValues } from '@/services/mock-exams/exam-schema';

type Options = { exam: ExamResult | undefined; examType: ExamType; onSaved: (examId: string) => void };

export type ExamForm = Pick<UseFormReturn<ExamInput, unknown, ExamValues>, 'control' | 'setFocus'> & {
  tests: ExamTest[];
  submitForm: () => void;
};

export function useExamForm({ exam, examType, onSaved }: Options): ExamForm {
  const { records } = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const today = useToday();
  const tests = listExamTests(examType, useProfile().examField, exam?.sections);
  const [examId] = useState(() => exam?.id ?? createUuid());
  const { control, formState, handleSubmit, setFocus } = useForm({
    mode: 'onChange',
    resolver: zodResolver(createExamSchema(t, tests, today)),
    defaultValues: { title: exam?.title ?? '', date: exam?.date ?? today, tests: toTestInputs(exam?.sections ?? []) },
  });
  const { isDirty, isSubmitSuccessful } = formState;

  // Navigation waits for the render that lifts the guard.
  useLeaveGuard(isDirty && !isSubmitSuccessful);
  const leaveForm = useEffectEvent(() => onSaved(examId));
  useEffect(() => {
    if (isSubmitSuccessful) leaveForm();
  }, [isSubmitSuccessful]);

  function saveValues(values: ExamValues): void {
    records.saveRecord('mockExams', examId, { ...values, examType });
    showToast({ message: t('common.saved') });
  }

  return { control, setFocus, tests, submitForm: () => void handleSubmit(saveValues)() };
}
