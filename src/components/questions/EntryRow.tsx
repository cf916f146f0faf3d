import type { ReactElement } from 'react';

import { SubjectTile } from '@/components/study/SubjectTile';
import { useTargetDetails } from '@/hooks/study/useTargetDetails';
import { useTranslator } from '@/hooks/useTranslator';
import type { QuestionEntry } from '@/lib/records';

import { CountsRow } from './CountsRow';

type Props = { entry: QuestionEntry; onPress: () => void };

export function EntryRow({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const { subject, topic, label } = useTargetDetails(entry);
  return (
    <CountsRow
      title={topic?.name ?? subject?.name ?? t('questions.log.unknownSubject')}
      accessibilityTitle={label}
      leading={<SubjectTile subject={subject} />}
      counts={entry}
      onPress={onPress}
    />
  );
}
