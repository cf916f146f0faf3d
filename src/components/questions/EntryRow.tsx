import type { ReactElement } from 'react';

import { SubjectTile } from '@/components/study/SubjectTile';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { getNet } from '@/lib/question-counts';
import type { QuestionEntry } from '@/lib/records';

import { CountsRow } from './CountsRow';

type Props = { entry: QuestionEntry; onPress: () => void };

export function EntryRow({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const { examTrack } = useProfile();
  const { subject, topic } = useTargetDetails(entry);
  return (
    <CountsRow
      title={topic?.name ?? subject?.name ?? t('questions.log.unknownSubject')}
      caption={topic && subject?.name}
      leading={<SubjectTile subject={subject} />}
      counts={entry}
      net={getNet(entry, examTrack)}
      onPress={onPress}
    />
  );
}
