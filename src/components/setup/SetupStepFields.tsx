import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StarterListPreview } from '@/components/curriculum/StarterListPreview';
import { Card } from '@/components/ui/Card';
import type { SetupDraft } from '@/hooks/setup/useSetupDraft';
import { createExamChoice } from '@/lib/setup/exam-choice';
import type { SetupStep } from '@/lib/setup/setup-steps';
import { SPACE } from '@/theme/metrics';

import { ExamDetailFields } from './ExamDetailFields';
import { GoalPresetCards } from './GoalPresetCards';
import { GoalSteppers } from './GoalSteppers';
import { IdentityStep } from './IdentityStep';
import { TrackCards } from './TrackCards';
import { WeeklyGoalCard } from './WeeklyGoalCard';

type Props = { step: SetupStep; draft: SetupDraft };

export function SetupStepFields({ step, draft }: Props): ReactElement {
  switch (step) {
    case 'identity':
      return <IdentityStep nameForm={draft.nameForm} role={draft.role} onRoleChange={draft.setRole} />;
    case 'exam':
      return (
        <>
          <TrackCards value={draft.exam.examTrack} onChange={(track) => draft.setExam(createExamChoice(track))} />
          <Card>
            <ExamDetailFields value={draft.exam} onChange={draft.setExam} />
          </Card>
        </>
      );
    case 'goal':
      return (
        <>
          <GoalPresetCards form={draft.goalForm} />
          <Card style={styles.steppers}>
            <GoalSteppers form={draft.goalForm} />
          </Card>
          <WeeklyGoalCard form={draft.goalForm} />
        </>
      );
    case 'subjects':
      return <StarterListPreview starterList={draft.starterList} isFieldHidden />;
  }
}

const styles = StyleSheet.create({
  steppers: { paddingRight: SPACE.sm },
});
