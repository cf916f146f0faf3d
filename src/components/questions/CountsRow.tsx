import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOutcomeSummary } from '@/hooks/questions/useOutcomeSummary';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { getAccuracy, type QuestionCounts } from '@/lib/question-counts';

import { RowFigures } from './RowFigures';

type Props = {
  title: string;
  /** Replaces `title` for screen readers, which cannot see `leading`. */
  accessibilityTitle?: string;
  leading: ReactNode;
  counts: QuestionCounts;
  onPress: () => void;
};

/** A row of the log: the outcomes under the title, the solved count and the accuracy at the end. */
export function CountsRow({ title, accessibilityTitle = title, leading, counts, onPress }: Props): ReactElement {
  const { t, formatNumber, formatPercent } = useTranslator();
  const outcomeSummary = useOutcomeSummary(counts);
  const accuracyText = formatPercent(getAccuracy(counts));
  const solvedText = t('common.units.questions', { count: counts.solved });

  return (
    <ListRow
      aria-label={joinDetails([accessibilityTitle, solvedText, outcomeSummary, accuracyText])}
      title={title}
      subtitle={outcomeSummary}
      leading={leading}
      trailing={
        <RowFigures value={formatNumber(counts.solved)}>
          <Text variant="caption" color="textSubdued">
            {accuracyText}
          </Text>
        </RowFigures>
      }
      onPress={onPress}
    />
  );
}
