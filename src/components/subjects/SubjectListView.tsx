import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Touchable } from '@/components/ui/Touchable';
import { useSubjectProgress } from '@/hooks/subjects/useSubjectProgress';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { TopicFilter } from '@/lib/subjects/topic-progress';
import { moveSubject } from '@/services/study/subject-actions';

import { CheckableTopicRow } from './CheckableTopicRow';
import { CurriculumHero } from './CurriculumHero';
import { FilteredSubjectList } from './FilteredSubjectList';
import { SortableCard } from './SortableCard';
import { SubjectRow } from './SubjectRow';
import { TopicFilterChips } from './TopicFilterChips';
import { TopicSheet } from './TopicSheet';

function openStarterList(): void {
  router.navigate('/student/starter-list');
}

export function SubjectListView(): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const subjects = useSubjectProgress();
  const [filter, setFilter] = useState<TopicFilter>('all');
  const [openTopicId, setOpenTopicId] = useState<string | null>(null);
  const allTopics = subjects.flatMap(({ topics }) => topics);
  const openTopic = allTopics.find(({ topic }) => topic.id === openTopicId);

  function renderSubjectList(): ReactElement {
    if (filter !== 'all') {
      return (
        <FilteredSubjectList
          subjects={subjects}
          filter={filter}
          onClearFilter={() => setFilter('all')}
          renderTopic={(progress) => (
            <CheckableTopicRow key={progress.topic.id} progress={progress} onOpen={setOpenTopicId} />
          )}
        />
      );
    }
    return (
      <SortableCard
        items={subjects}
        scrollRef={scrollRef}
        getId={({ subject }) => subject.id}
        renderItem={(progress) => (
          <Touchable onPress={() => router.navigate(`/student/subject/${progress.subject.id}`)}>
            <SubjectRow progress={progress} />
          </Touchable>
        )}
        onMove={(subjectId, targetIndex) => moveSubject(services, subjectId, targetIndex)}
      />
    );
  }

  return (
    <ScreenScroll ref={scrollRef} isRefreshable>
      {subjects.length === 0 ? (
        <MascotMessage
          title={t('subjects.empty.title')}
          message={t('subjects.empty.message')}
          action={{ label: t('subjects.empty.action'), icon: 'list', onPress: openStarterList }}
        />
      ) : (
        <>
          <CurriculumHero subjects={subjects} />
          {allTopics.length > 0 && <TopicFilterChips filter={filter} onChange={setFilter} />}
          {renderSubjectList()}
          <ListCard>
            <ListRow
              title={t('subjects.starter.title')}
              subtitle={t('subjects.starter.hint')}
              leading={<IconTile icon="list" />}
              onPress={openStarterList}
            />
          </ListCard>
        </>
      )}
      {openTopic && <TopicSheet progress={openTopic} onClose={() => setOpenTopicId(null)} />}
    </ScreenScroll>
  );
}
