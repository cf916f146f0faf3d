import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { toSubjectIcon } from '@/lib/subject-style';
import { countTopics, type SubjectProgress } from '@/lib/subjects/topic-progress';
import { getSubjectColor } from '@/theme/themes';

import { ProgressBarRow } from './ProgressBarRow';

type Props = { progress: SubjectProgress };

export function SubjectRow({ progress: { subject, topics } }: Props): ReactElement {
  const { t } = useTranslator();
  const theme = useTheme();
  const { topicCount, doneCount, donePercent } = countTopics(topics);

  return (
    <ProgressBarRow
      icon={toSubjectIcon(subject.iconName)}
      color={getSubjectColor(theme, subject.colorIndex)}
      title={subject.name}
      value={topicCount === 0 ? t('subjects.noTopics') : t('subjects.doneRatio', { doneCount, topicCount })}
      progress={donePercent / 100}
    />
  );
}
