import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TaskFormFields } from '@/components/tasks/TaskFormFields';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAssignmentForm } from '@/hooks/coach/useAssignmentForm';
import { useTranslator } from '@/hooks/useTranslator';
import { RADII, SIZES } from '@/theme/metrics';

import { RecipientField } from './RecipientField';
import { RecipientSheet } from './RecipientSheet';
import { TaskSubmitError } from './TaskSubmitError';

type Props = {
  /** Without it, the sheet starts with the choice of students. */
  initialStudentId?: string;
  onClose: () => void;
};

export function AssignTaskSheet({ initialStudentId, onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { form, recipients, selectRecipients, catalogOwner, catalog, isPending, error, submitAssignment } =
    useAssignmentForm(initialStudentId);
  const [isPickerOpen, setIsPickerOpen] = useState(initialStudentId === undefined);
  const [assignedCount, setAssignedCount] = useState(0);
  const { errors, isDirty, isSubmitted } = form.formState;
  const lacksRecipients = isSubmitted && recipients.length === 0;

  if (isPickerOpen) {
    const closePicker = (): void => setIsPickerOpen(false);
    const hasInput = isDirty || recipients.length > 0;
    return (
      <RecipientSheet
        selectedIds={recipients.map(({ id }) => id)}
        onChange={selectRecipients}
        onClose={hasInput ? closePicker : onClose}
      />
    );
  }

  return (
    // The key opens each further task at the top of a new sheet.
    <Sheet key={assignedCount} title={t('coach.assign.title')} hasUnsavedChanges={isDirty} onClose={onClose}>
      <RecipientField recipients={recipients} isInvalid={lacksRecipients} onPress={() => setIsPickerOpen(true)} />
      <TaskFormFields control={form.control} readOnlyCatalog={catalog} />
      <TaskSubmitError
        hasInvalidFields={lacksRecipients || Object.keys(errors).length > 0}
        requestError={error}
        notFoundKey="coach.assign.unlinked"
      />
      <Row style={styles.actions}>
        <Button
          label={t('coach.assign.submitAndContinue')}
          variant="secondary"
          isCompact
          isDisabled={isPending}
          onPress={() => submitAssignment(() => setAssignedCount(assignedCount + 1))}
          style={styles.action}
        />
        <Button
          label={t('coach.assign.submit')}
          icon="paper-plane"
          isLoading={isPending}
          onPress={() => submitAssignment(onClose)}
          style={styles.action}
        />
      </Row>
      {catalogOwner && recipients.some(({ id }) => id !== catalogOwner.id) && (
        <Text variant="caption" color="textSubdued" isCentered>
          {t('coach.assign.catalogHint', { name: catalogOwner.displayName })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minHeight: SIZES.control, borderRadius: RADII.control },
});
