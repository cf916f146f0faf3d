import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslator } from '@/hooks/useTranslator';
import { listExamGroups } from '@/lib/coach/exam-groups';
import { needsAttention, type StudentSummary } from '@/lib/coach/student-summaries';
import { formatExamChoice } from '@/services/coach/coach-labels';

import { StudentOptionList } from './StudentOptionList';

type Props = {
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
  onClose: () => void;
};

export function RecipientSheet({ selectedIds, onChange, onClose }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const count = selectedIds.length;

  function toggleStudent(studentId: string): void {
    onChange(
      selectedIds.includes(studentId) ? selectedIds.filter((id) => id !== studentId) : [...selectedIds, studentId],
    );
  }

  function addStudents(students: readonly { id: string }[]): void {
    onChange([...new Set([...selectedIds, ...students.map(({ id }) => id)])]);
  }

  function renderShortcuts(visibleStudents: readonly StudentSummary[]): ReactElement {
    const flaggedStudents = visibleStudents.filter(needsAttention);
    return (
      <>
        <Chip label={t('coach.recipients.selectAll')} onPress={() => addStudents(visibleStudents)} />
        {flaggedStudents.length > 0 && (
          <Chip
            label={`${t('coach.attention.title')} (${flaggedStudents.length})`}
            icon="alert-circle"
            iconColor="danger"
            onPress={() => addStudents(flaggedStudents)}
          />
        )}
        {listExamGroups(visibleStudents).map((group) => {
          const label = `${formatExamChoice(translator, group)} (${group.students.length})`;
          return <Chip key={label} label={label} onPress={() => addStudents(group.students)} />;
        })}
      </>
    );
  }

  return (
    <Sheet title={t('coach.recipients.title')} isFullHeight hasOwnScrollView onClose={onClose}>
      <StudentOptionList
        optionRole="checkbox"
        selectedIds={selectedIds}
        onPressStudent={toggleStudent}
        renderShortcuts={renderShortcuts}
      />
      <Row>
        {count > 0 && (
          <Button
            label={t('common.clear')}
            accessibilityLabel={t('coach.recipients.clear')}
            variant="secondary"
            onPress={() => onChange([])}
          />
        )}
        <Button
          label={count === 0 ? t('common.continue') : t('coach.recipients.continue', { count })}
          isDisabled={count === 0}
          onPress={onClose}
          style={styles.continueButton}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  continueButton: { flex: 1 },
});
