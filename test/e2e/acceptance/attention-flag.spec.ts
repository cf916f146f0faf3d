import { shiftDate } from '@/lib/local-date';

import { expect, test } from '../../support/browser/fixtures';
import { COACH_PROFILE, linkAccounts } from '../../support/link-fixtures';
import { buildGoalDays } from '../../support/record-builders';
import { TEST_DATE } from '../../support/test-time';

test('a student with no session for 4 days has the badge and is listed under the filter', async ({
  createAccount,
  openDevice,
}) => {
  const coach = await createAccount({ profile: COACH_PROFILE });
  const inactiveStudent = await createAccount({
    profile: { displayName: 'Can Demir' },
    records: buildGoalDays([shiftDate(TEST_DATE, -4)]),
  });
  await linkAccounts(coach, inactiveStudent);
  await linkAccounts(coach, await createAccount({ records: buildGoalDays([TEST_DATE]) }));
  const page = await openDevice(coach);
  await expect(page.getByText('Deniz Kaya')).toBeVisible();

  await page.getByRole('radio', { name: 'Needs attention 1' }).click();

  await expect(page.getByRole('button', { name: /^Can Demir/ })).toContainText('No focus for 4 days');
  await expect(page.getByText('Deniz Kaya')).toBeHidden();
});
