import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { needsWork, type TopicProgress } from '@/lib/subjects/topic-progress';

import { AccuracyTag } from './AccuracyTag';

type Props = { progress: TopicProgress; leading?: ReactNode; onPress?: () => void };

export function TopicStatusRow({ progress: { topic, status, totals }, leading, onPress }: Props): ReactElement {
  const { t } = useTranslator();
  const questionsText = totals.solved > 0 && t('common.units.questions', { count: totals.solved });

  return (
    <ListRow
      title={topic.name}
      subtitle={joinDetails([t(`subjects.status.${status}`), questionsText])}
      accessibilityHint={needsWork(totals) ? t('subjects.filters.needsWork') : undefined}
      leading={leading}
      trailing={<AccuracyTag counts={totals} />}
      onPress={onPress}
    />
  );
}
