import { useState } from 'react';

import { useStarterList, type StarterList } from '@/hooks/curriculum/useStarterList';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import type { Role } from '@/lib/records';
import { createExamChoice, type ExamChoice } from '@/lib/setup/exam-choice';
import { DEFAULT_GOAL } from '@/lib/setup/goal-presets';
import { createProfile, saveDailyGoal } from '@/services/account/profile-actions';

import { useGoalForm, type GoalForm } from './useGoalForm';
import { useNameForm, type NameForm } from './useNameForm';

export type SetupDraft = {
  nameForm: NameForm;
  role: Role;
  setRole: (role: Role) => void;
  exam: ExamChoice;
  setExam: (exam: ExamChoice) => void;
  goalForm: GoalForm;
  starterList: StarterList;
  completeSetup: (options: { shouldImportSubjects: boolean }) => Promise<void>;
};

/** Holds the answers of every setup step in memory until `completeSetup` writes them. */
export function useSetupDraft(): SetupDraft {
  const services = useServices();
  const playHaptic = useHaptics();
  const nameForm = useNameForm('');
  const goalForm = useGoalForm(DEFAULT_GOAL);
  const [role, setRole] = useState<Role>('student');
  const [exam, setExam] = useState(createExamChoice('YKS'));
  const starterList = useStarterList(exam.examTrack, exam.examField);

  function completeSetup({ shouldImportSubjects }: { shouldImportSubjects: boolean }): Promise<void> {
    return nameForm.handleSubmit(async ({ displayName }) => {
      if (role === 'student') await goalForm.handleSubmit((goal) => saveDailyGoal(services, goal))();
      if (shouldImportSubjects) starterList.importSelection();
      // The profile is last: if the process stops earlier, setup starts again instead of leaving half an account.
      createProfile(services, role === 'student' ? { displayName, role, ...exam } : { displayName, role });
      playHaptic('success');
    })();
  }

  return { nameForm, role, setRole, exam, setExam, goalForm, starterList, completeSetup };
}
