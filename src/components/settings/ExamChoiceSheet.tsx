import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { ExamDetailFields } from '@/components/setup/ExamDetailFields';
import { TrackCards } from '@/components/setup/TrackCards';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSaveProfile } from '@/hooks/settings/useSaveProfile';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { createExamChoice } from '@/lib/setup/exam-choice';

type Props = { onClose: () => void };

export function ExamChoiceSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { examTrack, examField, examDate } = useProfile();
  const savedChoice = { examTrack, examField, examDate };
  const [choice, setChoice] = useState(savedChoice);
  const saveProfile = useSaveProfile(onClose);

  return (
    <Sheet title={t('setup.examTrack')} hasUnsavedChanges={!shallow(choice, savedChoice)} onClose={onClose}>
      <TrackCards
        value={choice.examTrack}
        onChange={(track) => setChoice(track === examTrack ? savedChoice : createExamChoice(track))}
      />
      <ExamDetailFields value={choice} onChange={setChoice} />
      <Button label={t('common.save')} onPress={() => saveProfile(choice)} />
    </Sheet>
  );
}
