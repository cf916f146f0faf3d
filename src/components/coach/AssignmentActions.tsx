import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useWithdrawDialog } from '@/hooks/coach/useWithdrawDialog';
import { useTranslator } from '@/hooks/useTranslator';
import type { Assignment } from '@/lib/coach/assignments';

type Props = { assignment: Assignment; onEdit: (assignment: Assignment) => void; onWithdrawn: () => void };

export function AssignmentActions({ assignment, onEdit, onWithdrawn }: Props): ReactElement {
  const { t } = useTranslator();
  const { isWithdrawing, confirmWithdrawal } = useWithdrawDialog(assignment, onWithdrawn);

  return (
    <Row style={styles.actions}>
      <Button
        label={t('coach.tasks.withdraw')}
        icon="trash"
        variant="danger"
        isLoading={isWithdrawing}
        onPress={confirmWithdrawal}
        style={styles.action}
      />
      <Button
        label={t('common.edit')}
        icon="create"
        isDisabled={isWithdrawing}
        onPress={() => onEdit(assignment)}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
