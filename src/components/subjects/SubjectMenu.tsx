import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirmDelete } from '@/hooks/subjects/useConfirmDelete';
import { useAccountState } from '@/hooks/useAccountState';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { Subject } from '@/lib/records';
import { selectSubjects } from '@/services/storage/record-selectors';
import { moveSubject } from '@/services/study/subject-actions';

import { ItemActions } from './ItemActions';
import { SubjectFormSheet } from './SubjectFormSheet';

type Props = { subject: Subject };

/** The header button of a subject's screen, with the sheets that it opens. */
export function SubjectMenu({ subject }: Props): ReactElement {
  const services = useServices();
  const { t } = useTranslator();
  const goBack = useGoBack();
  const confirmDelete = useConfirmDelete();
  const subjects = useAccountState(selectSubjects);
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={subject.name} onClose={() => setOpenSheet(null)}>
          <ItemActions
            editLabel={t('subjects.editSubject')}
            deleteLabel={t('subjects.deleteSubject')}
            index={subjects.findIndex(({ id }) => id === subject.id)}
            itemCount={subjects.length}
            onEdit={() => setOpenSheet('form')}
            onMove={(targetIndex) => moveSubject(services, subject.id, targetIndex)}
            onDelete={() => {
              setOpenSheet(null);
              confirmDelete('subjects', subject, goBack);
            }}
          />
        </Sheet>
      )}
      {openSheet === 'form' && <SubjectFormSheet subject={subject} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
