import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntrySheet } from '@/components/questions/EntrySheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useStudyCatalog } from '@/hooks/study/useStudyCatalog';
import { useConfirmDelete } from '@/hooks/subjects/useConfirmDelete';
import { useStartFocus } from '@/hooks/timer/useStartFocus';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { TopicProgress } from '@/lib/subjects/topic-progress';
import { moveTopic } from '@/services/study/subject-actions';

import { ItemActions } from './ItemActions';
import { RenameTopicSheet } from './RenameTopicSheet';
import { TotalsTiles } from './TotalsTiles';

const STARTED_STATUSES = ['in_progress', 'done'] as const;
const ALL_STATUSES = ['not_started', ...STARTED_STATUSES] as const;

type Props = { progress: TopicProgress; onClose: () => void };

export function TopicSheet({ progress, onClose }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const startFocus = useStartFocus();
  const confirmDelete = useConfirmDelete();
  const [openForm, setOpenForm] = useState<'entry' | 'rename' | null>(null);
  const { topic, status, hasActivity, totals } = progress;
  const siblingTopics = useStudyCatalog().topicsBySubjectId.get(topic.subjectId) ?? [];
  const target = { subjectId: topic.subjectId, topicId: topic.id };
  // A topic with a session or an entry never shows as not started.
  const statuses = hasActivity ? STARTED_STATUSES : ALL_STATUSES;

  if (openForm === 'entry') return <EntrySheet initialTarget={target} onClose={onClose} />;
  if (openForm === 'rename') return <RenameTopicSheet topic={topic} onClose={onClose} />;

  return (
    <Sheet title={topic.name} onClose={onClose}>
      <TotalsTiles totals={totals} />
      <SegmentedControl
        label={t('subjects.topic.status')}
        options={statuses.map((value) => ({ value, label: t(`subjects.statusChoices.${value}`) }))}
        value={status}
        onChange={(value) => services.records.updateRecord('topics', topic.id, { status: value })}
      />
      <Row style={styles.buttons}>
        <Button
          icon="play"
          label={t('home.hero.startFocus')}
          style={styles.button}
          onPress={() => {
            onClose();
            startFocus(target);
          }}
        />
        <Button
          icon="add"
          variant="secondary"
          label={t('subjects.topic.addEntry')}
          style={styles.button}
          onPress={() => setOpenForm('entry')}
        />
      </Row>
      <ItemActions
        editLabel={t('subjects.topic.rename')}
        deleteLabel={t('subjects.topic.delete')}
        index={siblingTopics.findIndex(({ id }) => id === topic.id)}
        itemCount={siblingTopics.length}
        onEdit={() => setOpenForm('rename')}
        onMove={(targetIndex) => moveTopic(services, topic, targetIndex)}
        onDelete={() => {
          onClose();
          confirmDelete('topics', topic);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
