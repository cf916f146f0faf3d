import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTranslator } from '@/hooks/useTranslator';
import { NEEDS_WORK_THRESHOLDS, type TopicFilter } from '@/lib/subjects/topic-progress';

type Props = { filter: TopicFilter; onClearFilter: () => void };

export function NoMatchingTopics({ filter, onClearFilter }: Props): ReactElement {
  const { t, formatPercent } = useTranslator();
  const { accuracy, questionCount } = NEEDS_WORK_THRESHOLDS;
  const needsWorkMessage = t('subjects.noMatch.needsWork', { accuracy: formatPercent(accuracy), questionCount });

  return (
    <MascotMessage
      title={t('subjects.noMatch.title')}
      message={filter === 'needsWork' ? needsWorkMessage : t('subjects.noMatch.status')}
    >
      <Button variant="secondary" label={t('subjects.noMatch.action')} onPress={onClearFilter} />
    </MascotMessage>
  );
}
