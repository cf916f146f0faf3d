import { router } from 'expo-router';
import type { ReactElement } from 'react';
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
import { moveSubject } from '@/services/study/subject-actions';

import { CurriculumHero } from './CurriculumHero';
import { SortableCard } from './SortableCard';
import { SubjectRow } from './SubjectRow';

function openStarterList(): void {
  router.navigate('/student/starter-list');
}

export function SubjectListView(): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const subjects = useSubjectProgress();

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
    </ScreenScroll>
  );
}
