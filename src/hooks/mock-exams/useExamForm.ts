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
import { EXAM_TYPES_BY_TRACK, listExamTests, type ExamTest, type ExamType } from '@/lib/mock-exams/exam-formats';
import type { ExamResult } from '@/lib/mock-exams/exam-results';
import {
  createExamSchema,
  parseTestInput,
  toTestInputs,
  type ExamInput,
  type ExamValues,
} from '@/services/mock-exams/exam-schema';

type Options = { exam: ExamResult | undefined; onSaved: (examId: string) => void };

export type ExamForm = Pick<UseFormReturn<ExamInput, unknown, ExamValues>, 'control' | 'setFocus'> & {
  /** The types that the form offers: the track's for a new exam, and only its own for a stored one. */
  examTypes: readonly ExamType[];
  examType: ExamType;
  tests: ExamTest[];
  /** Asks first if counts were typed, because only the tests of `examType` are saved. */
  changeExamType: (examType: ExamType) => void;
  submitForm: () => void;
};

export function useExamForm({ exam, onSaved }: Options): ExamForm {
  const { records } = useServices();
  const { t } = useTranslator();
  const { showDialog, showToast } = useOverlays();
  const today = useToday();
  const { examTrack, examField } = useProfile();
  const examTypes = exam ? [exam.examType] : EXAM_TYPES_BY_TRACK[examTrack];
  const [examType, setExamType] = useState(examTypes[0] ?? 'TYT');
  const tests = listExamTests(examType, examField, exam?.sections);
  const [examId] = useState(() => exam?.id ?? createUuid());
  const { control, formState, getValues, handleSubmit, reset, setFocus } = useForm({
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

  function applyExamType(nextType: ExamType): void {
    reset({ ...getValues(), tests: toTestInputs([]) }, { keepDefaultValues: true });
    setExamType(nextType);
  }

  function changeExamType(nextType: ExamType): void {
    if (nextType === examType) return;
    const hasCounts = tests.some((test) => parseTestInput(t, test, getValues('tests')[test.sectionKey]) !== null);
    if (!hasCounts) {
      applyExamType(nextType);
      return;
    }
    showDialog({
      title: t('common.discard.title'),
      message: t('mockExams.form.typeChange', { examType }),
      actions: [
        { label: t('mockExams.form.confirmTypeChange'), variant: 'danger', onPress: () => applyExamType(nextType) },
      ],
      cancelLabel: t('common.discard.cancel'),
    });
  }

  return {
    control,
    setFocus,
    examTypes,
    examType,
    tests,
    changeExamType,
    submitForm: () => void handleSubmit(saveValues)(),
  };
}
