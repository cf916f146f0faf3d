import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OutcomeButtons } from '@/components/study/OutcomeButtons';
import { KeepAwake } from '@/components/timer/KeepAwake';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useCounterActivity } from '@/hooks/questions/useCounterActivity';
import { useAccountState } from '@/hooks/useAccountState';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { ZERO_COUNTS, type AnswerOutcome } from '@/lib/question-counts';
import type { StudyTarget } from '@/lib/records';
import { countLiveAnswer, selectActiveEntry, undoLiveAnswer } from '@/services/questions/live-counter';
import { SPACE } from '@/theme/metrics';

import { CounterProgress } from './CounterProgress';
import { TargetPill } from './TargetPill';

type Props = { target: StudyTarget; onChangeTarget: () => void };

export function CounterCard({ target, onChangeTarget }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const playHaptic = useHaptics();
  const today = useToday();
  const activeEntry = useAccountState((state) => selectActiveEntry(state, target, today));
  const { isActive, reportTap } = useCounterActivity();

  function countAnswer(outcome: AnswerOutcome): void {
    countLiveAnswer(services, target, outcome);
    reportTap();
  }

  function undoAnswer(): void {
    playHaptic('tap');
    undoLiveAnswer(services);
  }

  return (
    <Card>
      <Row style={styles.toolbar}>
        <TargetPill target={target} onPress={onChangeTarget} />
        <IconButton
          icon="arrow-undo"
          variant="plain"
          color="primary"
          label={t('questions.counter.undo')}
          isDisabled={!activeEntry}
          onPress={undoAnswer}
        />
      </Row>
      <CounterProgress />
      <OutcomeButtons counts={activeEntry ?? ZERO_COUNTS} height={92} onCount={countAnswer} />
      {/* A question takes longer than the phone's auto-lock delay. */}
      {isActive && <KeepAwake />}
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between', marginVertical: -SPACE.xs, marginRight: -SPACE.sm },
});
