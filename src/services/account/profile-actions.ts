import type { DailyGoal } from '@/lib/goals';
import { deriveId } from '@/lib/ids';
import { toLocalDate } from '@/lib/local-date';
import { DEFAULT_PROFILE, type ProfileFields } from '@/lib/profile';
import type { ExamChoice } from '@/lib/setup/exam-choice';
import type { Services } from '@/services/create-services';

/** Keeps the language and theme that the device showed before. Writing the profile ends the `setup` phase. */
export function createProfile(
  { records, store, device }: Services,
  fields: Pick<ProfileFields, 'displayName' | 'role'> & Partial<ExamChoice>,
): void {
  const { language, theme } = device.settings.getState();
  records.saveRecord('profiles', store.getAccountId(), { ...DEFAULT_PROFILE, language, theme, ...fields });
}

/** The role is absent because only the server changes it. */
export function updateProfile({ records, store }: Services, changes: Partial<Omit<ProfileFields, 'role'>>): void {
  records.updateRecord('profiles', store.getAccountId(), changes);
}

/** Sets the goal from today on; earlier days keep the goal that was in force then. */
export function saveDailyGoal(
  { records, adapters }: Services,
  { dailyMinutesGoal, dailyQuestionsGoal }: DailyGoal,
): void {
  const effectiveDate = toLocalDate(adapters.clock.getNowMs());
  records.saveRecord('goalRevisions', deriveId(effectiveDate), { effectiveDate, dailyMinutesGoal, dailyQuestionsGoal });
}
