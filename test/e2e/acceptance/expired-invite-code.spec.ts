import { createInviteCode } from '@/services/api/generated/sdk.gen';

import { expect, test } from '../../support/browser/fixtures';
import { COACH_PROFILE } from '../../support/link-fixtures';
import { DAY_MS, MINUTE_MS } from '../../support/test-time';

test('a code older than 24 hours is refused', async ({ createAccount, openDevice, clock }) => {
  const student = await createAccount();
  const { data: inviteCode } = await createInviteCode({ client: student.client });
  await clock.advanceByMs(DAY_MS + MINUTE_MS);
  const page = await openDevice(await createAccount({ profile: COACH_PROFILE }));

  await page.getByRole('button', { name: 'Add student' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).click();
  await page.keyboard.insertText(inviteCode.code);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Code invalid or expired.')).toBeVisible();
});
