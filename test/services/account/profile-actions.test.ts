import { getDayProgress } from '@/lib/day-progress';
import { shiftDate } from '@/lib/local-date';
import { createProfile, saveDailyGoal } from '@/services/account/profile-actions';
import { selectGoalHistory, selectProfile } from '@/services/storage/record-selectors';
import { selectStudyHistory } from '@/services/storage/totals-selectors';

import { buildRecord } from '../../support/record-builders';
import { createTestServices } from '../../support/test-services';
import { TEST_DATE } from '../../support/test-time';

test('keeps a streak of 10 when the goal rises to 120 minutes on day 11', async () => {
  const dates = Array.from({ length: 10 }, (_, dayIndex) => shiftDate(TEST_DATE, dayIndex - 10));
  const services = await createTestServices({
    records: {
      focusSessions: dates.map((localDate) => buildRecord('focusSessions', { localDate, workSeconds: 3600 })),
      questionEntries: dates.map((date) => buildRecord('questionEntries', { date, solved: 20 })),
    },
  });

  saveDailyGoal(services, { dailyMinutesGoal: 120, dailyQuestionsGoal: 20 });

  const progress = getDayProgress(selectStudyHistory(services.store.getState()), TEST_DATE);
  expect(progress).toMatchObject({ streak: 10, goal: { dailyMinutesGoal: 120 } });
});

test('stores one revision for two goal changes on one day', async () => {
  const services = await createTestServices({ goal: null });

  saveDailyGoal(services, { dailyMinutesGoal: 120, dailyQuestionsGoal: 20 });
  saveDailyGoal(services, { dailyMinutesGoal: 90, dailyQuestionsGoal: 0 });

  expect(selectGoalHistory(services.store.getState())).toMatchObject([
    { effectiveDate: TEST_DATE, dailyMinutesGoal: 90 },
  ]);
});

test('creates the profile in the language chosen before sign-in', async () => {
  const services = await createTestServices({ profile: null });
  services.device.updateSettings({ language: 'en', theme: 'neon' });

  createProfile(services, { displayName: 'Elif', role: 'student' });

  expect(selectProfile(services.store.getState())).toMatchObject({ language: 'en', theme: 'neon' });
});
