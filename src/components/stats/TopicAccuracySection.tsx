import { useState, type ReactElement } from 'react';

import { SubjectTile } from '@/components/study/SubjectTile';
import { AccuracyTag } from '@/components/subjects/AccuracyTag';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import type { RankedTopic } from '@/lib/stats/lifetime-stats';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

type Props = { rankedTopics: readonly RankedTopic[]; onOpenSubject?: (subjectId: string) => void };

export function TopicAccuracySection({ rankedTopics, onOpenSubject }: Props): ReactElement {
  const { t } = useTranslator();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasMoreRows = rankedTopics.length > rowCount;

  return (
    <>
      <SectionTitle
        title={t('stats.topics.title')}
        trailing={
          <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.2}>
            {t('stats.topics.order')}
          </Text>
        }
      />
      <ListCard>
        {rankedTopics.length === 0 && (
          <ListRow
            title={t('stats.topics.emptyTitle')}
            subtitle={t('stats.topics.emptyMessage')}
            leading={<IconTile icon="locate" color="questions" />}
          />
        )}
        {rankedTopics.slice(0, rowCount).map(({ subject, topic, totals }) => (
          <ListRow
            key={topic.id}
            title={topic.name}
            subtitle={joinDetails([subject.name, t('common.units.questions', { count: totals.solved })])}
            leading={<SubjectTile subject={subject} />}
            trailing={<AccuracyTag counts={totals} />}
            onPress={onOpenSubject && (() => onOpenSubject(subject.id))}
          />
        ))}
        {rankedTopics.length > INITIAL_ROW_COUNT && (
          <Button
            variant="link"
            isCompact
            label={t(hasMoreRows ? 'stats.topics.showMore' : 'stats.topics.showFewer')}
            onPress={() => setRowCount(hasMoreRows ? rowCount + PAGE_SIZE : INITIAL_ROW_COUNT)}
          />
        )}
      </ListCard>
    </>
  );
}
