import { useMemo, useState } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import {
  listStarterSubjects,
  resolveListKey,
  toExamField,
  type CurriculumSubject,
  type StarterListKey,
} from '@/lib/curriculum/curriculum';
import { planImport, type ImportPlan } from '@/lib/curriculum/import-plan';
import type { ExamTrack, Profile } from '@/lib/records';
import { importStarterSubjects } from '@/services/curriculum/import-actions';
import { selectStoredCatalog } from '@/services/subjects/catalog-selectors';

export type StarterOption = {
  subject: CurriculumSubject;
  plan: ImportPlan;
  /** False when the student has the subject with all of its topics. */
  isImportable: boolean;
  isSelected: boolean;
};

export type StarterList = {
  examTrack: ExamTrack;
  listKey: StarterListKey;
  /** The YKS field that `listKey` stands for. */
  examField: Profile['examField'];
  options: readonly StarterOption[];
  selectedCount: number;
  selectList: (listKey: StarterListKey) => void;
  setSelection: (options: readonly StarterOption[], isSelected: boolean) => void;
  importSelection: () => void;
};

/** Holds the state of a `StarterListPreview`. Nothing is written until `importSelection` is called. */
export function useStarterList(examTrack: ExamTrack, initialField: Profile['examField']): StarterList {
  const services = useServices();
  const { language } = useTranslator();
  const catalog = useAccountState(selectStoredCatalog);
  const [chosenListKey, setChosenListKey] = useState<StarterListKey | null>(null);
  const [selectionByKey, setSelectionByKey] = useState<Record<string, boolean>>({});
  const listKey = resolveListKey(examTrack, chosenListKey ?? initialField);

  const plannedSubjects = useMemo(
    () => listStarterSubjects(listKey).map((subject) => ({ subject, plan: planImport(subject, catalog, language) })),
    [listKey, catalog, language],
  );
  const options = plannedSubjects.map(({ subject, plan }) => {
    const isImportable = plan.missingSubject !== null || plan.missingTopics.length > 0;
    const isSelected = isImportable && (selectionByKey[subject.key] ?? plan.isSuggested);
    return { subject, plan, isImportable, isSelected };
  });
  const selectedSubjects = options.filter((option) => option.isSelected).map((option) => option.subject);

  return {
    examTrack,
    listKey,
    examField: toExamField(listKey),
    options,
    selectedCount: selectedSubjects.length,
    selectList: setChosenListKey,
    setSelection(changedOptions, isSelected) {
      const changes = Object.fromEntries(changedOptions.map(({ subject }) => [subject.key, isSelected]));
      setSelectionByKey((previousSelection) => ({ ...previousSelection, ...changes }));
    },
    importSelection: () => importStarterSubjects(services, selectedSubjects, language),
  };
}
