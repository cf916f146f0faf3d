import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { SetupDraft } from '@/hooks/setup/useSetupDraft';
import { useTranslator } from '@/hooks/useTranslator';
import type { SetupStep } from '@/lib/setup/setup-steps';

type Props = { step: SetupStep; draft: SetupDraft; onNext: () => void };

export function SetupStepActions({ step, draft, onNext }: Props): ReactElement {
  const { t } = useTranslator();
  const finishWithoutSubjects = (): Promise<void> => draft.completeSetup({ shouldImportSubjects: false });

  if (draft.role === 'coach')
    return <Button label={t('setup.identity.finishAsCoach')} onPress={finishWithoutSubjects} />;
  if (step === 'subjects') {
    return (
      <>
        <Button
          label={t('setup.subjects.finishWithList')}
          isDisabled={draft.starterList.selectedCount === 0}
          onPress={() => draft.completeSetup({ shouldImportSubjects: true })}
        />
        <Button label={t('setup.subjects.finishWithoutList')} variant="plain" onPress={finishWithoutSubjects} />
      </>
    );
  }

  const submitHandlers = {
    identity: draft.nameForm.handleSubmit(onNext),
    exam: onNext,
    goal: draft.goalForm.handleSubmit(onNext),
  };
  return <Button label={t('common.continue')} onPress={submitHandlers[step]} />;
}
