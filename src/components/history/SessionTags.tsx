import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import { joinDetails } from '@/lib/join-details';
import { getAccuracy } from '@/lib/question-counts';
import type { FocusSession } from '@/lib/records';
import { selectSessionCounts } from '@/services/history/session-selectors';
import { SPACE } from '@/theme/metrics';

type Props = { session: FocusSession };

export function SessionTags({ session: { id, source, state } }: Props): ReactElement {
  const { t, formatPercent } = useTranslator();
  const counts = useAccountState((accountState) => selectSessionCounts(accountState, id));
  const countsLabel = joinDetails([
    t('common.units.questions', { count: counts.solved }),
    formatPercent(getAccuracy(counts)),
  ]);

  return (
    <Row gap={SPACE.xs} style={styles.tags}>
      {counts.solved > 0 ? (
        <Tag icon="checkmark-done-circle" color="questions" label={countsLabel} />
      ) : (
        <Tag color="textSubdued" label={t('history.noQuestions')} />
      )}
      {source === 'stopwatch' && <Tag icon="stopwatch" color="primary" label={t('timer.kinds.stopwatch')} />}
      {source === 'manual' && <Tag icon="create" color="primary" label={t('history.manual')} />}
      {state === 'abandoned' && <Tag icon="pause-circle" color="streak" label={t('history.abandoned')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexWrap: 'wrap' },
});
