import { useAccountState } from '@/hooks/useAccountState';
import { useTranslator } from '@/hooks/useTranslator';
import type { CoachTask } from '@/services/api/generated/types.gen';

/** Tells whether the signed-in coach, another coach or the student created `task`. */
export function useTaskAuthor({ createdBy, coachName }: CoachTask): { isOwnTask: boolean; label: string } {
  const { t } = useTranslator();
  const isOwnTask = useAccountState((state) => state.accountId === createdBy);
  if (isOwnTask) return { isOwnTask, label: t('coach.tasks.author.self') };
  const label =
    coachName === null ? t('coach.tasks.author.student') : t('coach.tasks.author.otherCoach', { name: coachName });
  return { isOwnTask, label };
}
