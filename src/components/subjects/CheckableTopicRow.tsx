import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { TopicProgress } from '@/lib/subjects/topic-progress';
import { SIZES, SPACE } from '@/theme/metrics';

import { TopicStatusIcon } from './TopicStatusIcon';
import { TopicStatusRow } from './TopicStatusRow';

type Props = { progress: TopicProgress; onOpen: (topicId: string) => void };

/** A `TopicStatusRow` whose status icon marks the topic done in one tap. */
export function CheckableTopicRow({ progress, onOpen }: Props): ReactElement {
  const { records } = useServices();
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  const { topic, status } = progress;
  const isDone = status === 'done';

  function toggleDone(): void {
    records.updateRecord('topics', topic.id, { status: isDone ? 'not_started' : 'done' });
    playHaptic(isDone ? 'tap' : 'success');
  }

  return (
    <Row gap={SPACE.xs} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('subjects.topic.markDone', { name: topic.name })}
        onPress={toggleDone}
        style={styles.checkbox}
      >
        <TopicStatusIcon status={status} />
      </Touchable>
      <View style={styles.content}>
        <TopicStatusRow progress={progress} onPress={() => onOpen(topic.id)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -SPACE.sm },
  checkbox: { width: SIZES.touchTarget, height: SIZES.control, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
});
