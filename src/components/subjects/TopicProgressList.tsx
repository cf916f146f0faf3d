import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTranslator } from '@/hooks/useTranslator';
import type { TotalsByKey } from '@/lib/study-totals';
import { filterTopics, listSubjectProgress, type StoredCatalog, type TopicFilter } from '@/lib/subjects/topic-progress';

import { CurriculumHero } from './CurriculumHero';
import { ExpandableSubject } from './ExpandableSubject';
import { NoMatchingTopics } from './NoMatchingTopics';
import { TopicFilterChips } from './TopicFilterChips';

type Props = { catalog: StoredCatalog; totalsByTopicId: TotalsByKey };

/** A student's curriculum progress, read-only, as cards for a column. A subject expands to its topics. */
export function TopicProgressList({ catalog, totalsByTopicId }: Props): ReactElement {
  const { t } = useTranslator();
  const [filter, setFilter] = useState<TopicFilter>('all');
  const subjects = listSubjectProgress(catalog, totalsByTopicId);
  const visibleSubjects = subjects.filter(({ topics }) => filter === 'all' || filterTopics(topics, filter).length > 0);

  if (subjects.length === 0)
    return <MascotMessage title={t('subjects.empty.title')} message={t('subjects.empty.readOnlyMessage')} />;

  return (
    <>
      <CurriculumHero subjects={subjects} />
      <TopicFilterChips filter={filter} onChange={setFilter} />
      {visibleSubjects.length === 0 ? (
        <NoMatchingTopics filter={filter} onClearFilter={() => setFilter('all')} />
      ) : (
        <ListCard key={filter}>
          {visibleSubjects.map((progress) => (
            <ExpandableSubject key={progress.subject.id} progress={progress} filter={filter} />
          ))}
        </ListCard>
      )}
    </>
  );
}
