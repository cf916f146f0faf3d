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
  /** A line between the title and the outcomes. */
  caption?: string;
  leading: ReactNode;
  counts: QuestionCounts;
  /** Null on a track without net. */
  net: number | null;
  onPress: () => void;
};

/** A row of the log: the outcomes under the title, the solved count, accuracy and net at the end. */
export function CountsRow({ title, caption, leading, counts, net, onPress }: Props): ReactElement {
  const { t, formatNumber, formatPercent } = useTranslator();
  const outcomeSummary = useOutcomeSummary(counts);
  const accuracyText = formatPercent(getAccuracy(counts));
  const netText = net !== null && t('questions.netValue', { net });
  const solvedText = t('common.units.questions', { count: counts.solved });

  return (
    <ListRow
      aria-label={joinDetails([caption, title, solvedText, outcomeSummary, accuracyText, netText])}
      title={title}
      subtitle={caption === undefined ? outcomeSummary : `${caption}\n${outcomeSummary}`}
      leading={leading}
      trailing={
        <RowFigures value={formatNumber(counts.solved)}>
          <Text variant="caption" color="textSubdued">
            {accuracyText}
          </Text>
          {netText !== false && (
            <Text variant="caption" color="questions">
              {netText}
            </Text>
          )}
        </RowFigures>
      }
      onPress={onPress}
    />
  );
}
