import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { ZERO_TOTALS } from '@/lib/study-totals';
import {
  filterTopics,
  type SubjectProgress,
  type TopicFilter,
  type TopicProgress,
} from '@/lib/subjects/topic-progress';
import { selectTotalsBySubjectId } from '@/services/storage/totals-selectors';
import { moveTopic } from '@/services/study/subject-actions';
import { SPACE } from '@/theme/metrics';

import { AddTopicsSheet } from './AddTopicsSheet';
import { CheckableTopicRow } from './CheckableTopicRow';
import { NoMatchingTopics } from './NoMatchingTopics';
import { SortableCard } from './SortableCard';
import { SubjectSummaryCard } from './SubjectSummaryCard';
import { TopicFilterChips } from './TopicFilterChips';
import { TopicSheet } from './TopicSheet';

type Props = { progress: SubjectProgress };

export function SubjectDetailView({ progress }: Props): ReactElement {
  const { subject, topics } = progress;
  const services = useServices();
  const { t } = useTranslator();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const totals = useAccountState((state) => selectTotalsBySubjectId(state).get(subject.id) ?? ZERO_TOTALS);
  const [filter, setFilter] = useState<TopicFilter>('all');
  const [openTopicId, setOpenTopicId] = useState<string | null>(null);
  const [isAddingTopics, setIsAddingTopics] = useState(false);
  const visibleTopics = filterTopics(topics, filter);
  const openTopic = topics.find(({ topic }) => topic.id === openTopicId);

  function renderTopic(topicProgress: TopicProgress): ReactElement {
    return <CheckableTopicRow key={topicProgress.topic.id} progress={topicProgress} onOpen={setOpenTopicId} />;
  }

  function renderTopicList(): ReactElement {
    if (topics.length === 0) {
      return <MascotMessage title={t('subjects.topic.emptyTitle')} message={t('subjects.topic.emptyMessage')} />;
    }
    if (visibleTopics.length === 0) return <NoMatchingTopics filter={filter} onClearFilter={() => setFilter('all')} />;
    if (filter !== 'all') return <ListCard>{visibleTopics.map(renderTopic)}</ListCard>;
    return (
      <SortableCard
        items={topics}
        scrollRef={scrollRef}
        getId={({ topic }) => topic.id}
        renderItem={renderTopic}
        onMove={(id, targetIndex) => moveTopic(services, { id, subjectId: subject.id }, targetIndex)}
      />
    );
  }

  return (
    <>
      <ScreenScroll ref={scrollRef} isRefreshable contentStyle={styles.content}>
        <SubjectSummaryCard progress={progress} totals={totals} />
        {topics.length > 0 && <TopicFilterChips filter={filter} onChange={setFilter} />}
        {renderTopicList()}
      </ScreenScroll>
      <ScreenFooter>
        <Button
          icon="add"
          label={t('subjects.topic.add')}
          onPress={() => {
            setFilter('all');
            setIsAddingTopics(true);
          }}
        />
      </ScreenFooter>
      {isAddingTopics && <AddTopicsSheet subjectId={subject.id} onClose={() => setIsAddingTopics(false)} />}
      {openTopic && <TopicSheet progress={openTopic} onClose={() => setOpenTopicId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.md },
});
