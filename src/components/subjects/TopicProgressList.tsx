import { useState, type ReactElement } from 'react';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTranslator } from '@/hooks/useTranslator';
import type { TotalsByKey } from '@/lib/study-totals';
import { listSubjectProgress, type StoredCatalog, type TopicFilter } from '@/lib/subjects/topic-progress';

import { CurriculumHero } from './CurriculumHero';
import { FilteredSubjectList } from './FilteredSubjectList';
import { TopicFilterChips } from './TopicFilterChips';
import { TopicStatusIcon } from './TopicStatusIcon';
import { TopicStatusRow } from './TopicStatusRow';

type Props = { catalog: StoredCatalog; totalsByTopicId: TotalsByKey };

/** A student's curriculum progress, read-only, as cards for a column. A subject expands to its topics. */
export function TopicProgressList({ catalog, totalsByTopicId }: Props): ReactElement {
  const { t } = useTranslator();
  const [filter, setFilter] = useState<TopicFilter>('all');
  const subjects = listSubjectProgress(catalog, totalsByTopicId);

  if (subjects.length === 0) {
    return <MascotMessage title={t('subjects.empty.title')} message={t('subjects.empty.readOnlyMessage')} />;
  }

  return (
    <>
      <CurriculumHero subjects={subjects} />
      <TopicFilterChips filter={filter} onChange={setFilter} />
      <FilteredSubjectList
        subjects={subjects}
        filter={filter}
        onClearFilter={() => setFilter('all')}
        renderTopic={(progress) => (
          <TopicStatusRow
            key={progress.topic.id}
            progress={progress}
            leading={<TopicStatusIcon status={progress.status} />}
          />
        )}
      />
    </>
  );
}
