import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useStudyCatalog } from '@/hooks/study/useStudyCatalog';
import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { StudyTarget } from '@/lib/records';
import type { StudyCatalog } from '@/lib/study-catalog';
import { selectRecentTargets } from '@/services/study/last-target';
import { createSubject, createTopic } from '@/services/study/subject-actions';

import { SubjectOptions } from './SubjectOptions';
import { TopicOptions } from './TopicOptions';

type Props = {
  target: StudyTarget | null;
  /** A coach passes the student's catalog, to which nothing can be added. */
  readOnlyCatalog?: StudyCatalog;
  onSelect: (target: StudyTarget) => void;
  onClose: () => void;
};

/** Picks or creates a subject and, optionally, a topic. It calls `onClose` before `onSelect`. */
export function TargetSheet({ target, readOnlyCatalog, onSelect, onClose }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const ownCatalog = useStudyCatalog();
  const recentTargets = useAccountState(selectRecentTargets);
  const [openSubjectId, setOpenSubjectId] = useState<string | null>(null);
  const catalog = readOnlyCatalog ?? ownCatalog;
  const subject = catalog.subjects.find(({ id }) => id === openSubjectId);

  function selectTarget(subjectId: string, topicId: string | null): void {
    onClose();
    onSelect({ subjectId, topicId });
  }

  return (
    <Sheet title={subject?.name ?? t('picker.placeholder')} isFullHeight hasOwnScrollView onClose={onClose}>
      {subject ? (
        <TopicOptions
          topics={catalog.topicsBySubjectId.get(subject.id) ?? []}
          selectedTopicId={target?.subjectId === subject.id ? target.topicId : undefined}
          onBack={() => setOpenSubjectId(null)}
          onSelect={(topicId) => selectTarget(subject.id, topicId)}
          onCreateTopic={
            readOnlyCatalog ? undefined : (name) => selectTarget(subject.id, createTopic(services, subject.id, name))
          }
        />
      ) : (
        <SubjectOptions
          catalog={catalog}
          recentTargets={recentTargets}
          onOpenSubject={setOpenSubjectId}
          onSelect={({ subjectId, topicId }) => selectTarget(subjectId, topicId)}
          onCreateSubject={readOnlyCatalog ? undefined : (name) => selectTarget(createSubject(services, name), null)}
        />
      )}
    </Sheet>
  );
}
