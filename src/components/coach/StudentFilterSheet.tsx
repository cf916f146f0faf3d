import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslator } from '@/hooks/useTranslator';

import { StudentOptionList } from './StudentOptionList';

type Props = {
  /** Undefined stands for all students. */
  selectedId: string | undefined;
  onSelect: (studentId: string | undefined) => void;
  onClose: () => void;
};

export function StudentFilterSheet({ selectedId, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslator();

  function selectStudent(studentId: string | undefined): void {
    onClose();
    onSelect(studentId);
  }

  return (
    <Sheet title={t('coach.tasks.filterByStudent')} isFullHeight hasOwnScrollView onClose={onClose}>
      <StudentOptionList
        optionRole="radio"
        selectedIds={selectedId ? [selectedId] : []}
        onPressStudent={selectStudent}
        renderShortcuts={() => (
          <Chip
            label={t('coach.tasks.allStudents')}
            icon="people"
            iconColor="primary"
            isSelected={selectedId === undefined}
            onPress={() => selectStudent(undefined)}
          />
        )}
      />
    </Sheet>
  );
}
