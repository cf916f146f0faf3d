import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useOverlays } from '@/hooks/useOverlays';
import { useTranslator } from '@/hooks/useTranslator';
import type { Subject, Topic } from '@/lib/records';

type ConfirmDelete = (collection: 'subjects' | 'topics', item: Subject | Topic, onDeleted?: () => void) => void;

/** Returns a function that says what a deletion keeps, then deletes the subject or topic if the student agrees. */
export function useConfirmDelete(): ConfirmDelete {
  const { t } = useTranslator();
  const { showDialog } = useOverlays();
  const deleteWithUndo = useDeleteWithUndo();

  return (collection, { id, name }, onDeleted) => {
    function deleteItem(): void {
      deleteWithUndo(collection, id, t(`subjects.deletion.${collection}.done`));
      onDeleted?.();
    }

    showDialog({
      title: t('subjects.deletion.title', { name }),
      message: t(`subjects.deletion.${collection}.message`),
      actions: [{ label: t('common.delete'), variant: 'danger', onPress: deleteItem }],
    });
  };
}
