import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import {
  filterTopics,
  type SubjectProgress,
  type TopicFilter,
  type TopicProgress,
} from '@/lib/subjects/topic-progress';

import { ExpandableSubject } from './ExpandableSubject';
import { NoMatchingTopics } from './NoMatchingTopics';

/** With more matches the subjects start collapsed, because the rows are not virtualized. */
const MAX_EXPANDED_TOPIC_COUNT = 40;

type Props = {
  subjects: readonly SubjectProgress[];
  filter: TopicFilter;
  onClearFilter: () => void;
  renderTopic: (progress: TopicProgress) => ReactElement;
};

/** The subjects that have topics matching `filter`; each expands to those topics. */
export function FilteredSubjectList({ subjects, filter, onClearFilter, renderTopic }: Props): ReactElement {
  const matches = subjects
    .map((progress) => ({ progress, topics: filterTopics(progress.topics, filter) }))
    .filter(({ topics }) => filter === 'all' || topics.length > 0);
  if (matches.length === 0) return <NoMatchingTopics filter={filter} onClearFilter={onClearFilter} />;

  const topicCount = matches.reduce((count, { topics }) => count + topics.length, 0);
  const isInitiallyExpanded = filter !== 'all' && topicCount <= MAX_EXPANDED_TOPIC_COUNT;
  return (
    <ListCard key={filter}>
      {matches.map(({ progress, topics }) => (
        <ExpandableSubject key={progress.subject.id} progress={progress} isInitiallyExpanded={isInitiallyExpanded}>
          {topics.map(renderTopic)}
        </ExpandableSubject>
      ))}
    </ListCard>
  );
}
