import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { getAccuracy, type QuestionCounts } from '@/lib/question-counts';
import { hasLowAccuracy, needsWork } from '@/lib/subjects/topic-progress';

type Props = { counts: QuestionCounts };

export function AccuracyTag({ counts }: Props): ReactElement {
  const label = useTranslator().formatPercent(getAccuracy(counts));
  if (counts.solved === 0) {
    return (
      <Text variant="caption" color="textSubdued">
        {label}
      </Text>
    );
  }
  if (needsWork(counts)) return <Tag label={label} color="danger" icon="alert-circle" />;
  return <Tag label={label} color={hasLowAccuracy(counts) ? 'textSubdued' : 'success'} />;
}
