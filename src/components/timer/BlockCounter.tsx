import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OutcomeButtons } from '@/components/study/OutcomeButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/hooks/useAccountState';
import { useHaptics } from '@/hooks/useHaptics';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { AnswerOutcome } from '@/lib/question-counts';
import type { BlockIdentity } from '@/lib/timer/timer-state';
import { QUESTION_COUNT_RANGE } from '@/services/forms/question-count-schema';
import { selectSessionCounts } from '@/services/history/session-selectors';
import { undoBlockAnswer } from '@/services/questions/block-counter';
import { countAnswerInBlock, selectUndoableEntryId } from '@/services/timer/block-questions';
import { SIZES } from '@/theme/metrics';

type Props = { block: BlockIdentity; buttonHeight: number };

export function BlockCounter({ block, buttonHeight }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const { showToast } = useOverlays();
  const playHaptic = useHaptics();
  const counts = useAccountState((state) => selectSessionCounts(state, block.sessionId));
  const undoableEntryId = useAccountState((state) => selectUndoableEntryId(state, block.sessionId));

  function countAnswer(outcome: AnswerOutcome): void {
    if (countAnswerInBlock(services, block, outcome)) return;
    showToast({ message: t('timer.counter.limit', { max: QUESTION_COUNT_RANGE.max }), tone: 'danger' });
  }

  function undoAnswer(entryId: string): void {
    playHaptic('tap');
    undoBlockAnswer(services, entryId);
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text variant="label" aria-live="polite" style={styles.title}>
          {counts.solved > 0 ? t('timer.counter.title', { count: counts.solved }) : t('timer.counter.empty')}
        </Text>
        {undoableEntryId !== undefined && (
          <Button
            icon="arrow-undo"
            label={t('common.undo')}
            variant="link"
            isCompact
            onPress={() => undoAnswer(undoableEntryId)}
          />
        )}
      </Row>
      <OutcomeButtons counts={counts} height={buttonHeight} onCount={countAnswer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 14, paddingTop: 0 },
  header: { minHeight: SIZES.touchTarget },
  title: { flex: 1, paddingLeft: 2 },
});
