import { useOverlays } from '@/hooks/useOverlays';
import { useTranslator } from '@/hooks/useTranslator';

/** Returns a function that shows `message`, with a warning if `unmatchedCount` recipients lack the subject or topic. */
export function useTaskSavedToast(): (message: string, unmatchedCount: number) => void {
  const { t } = useTranslator();
  const { showToast } = useOverlays();

  return (message, unmatchedCount) => {
    const warning = t('coach.assign.unmatched', { count: unmatchedCount });
    showToast(unmatchedCount === 0 ? { message } : { message: `${message}. ${warning}`, tone: 'danger' });
  };
}
