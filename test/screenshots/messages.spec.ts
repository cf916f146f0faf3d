import { removeLink } from '@/services/api/generated/sdk.gen';

import { expect, test } from '../support/browser/fixtures';
import { LONGEST_NAMES } from '../support/browser/variant';
import { COACH_PROFILE, linkAccounts, sendMessagesAs } from '../support/link-fixtures';
import { DAY_MS } from '../support/test-time';

test('linking a coach', async ({ t, variant, createAccount, openDevice, captureScreen }) => {
  const student = await createAccount();
  const page = await openDevice(student, '/messages');
  await expect(page.getByText(t('messages.noThreads.title'))).toBeVisible();
  await captureScreen('messages-empty');

  await page.getByRole('button', { name: t('links.shortcut.addTitle'), exact: true }).click();
  const createButton = page.getByRole('button', { name: t('links.invite.create') });
  await expect(createButton).toBeVisible();
  await captureScreen('links-first-use');
  await createButton.click();
  await expect(page.getByText(t('links.invite.codeTitle'))).toBeVisible();
  await captureScreen('links-code');

  const name = variant.hasLongNames ? LONGEST_NAMES.person : COACH_PROFILE.displayName;
  await linkAccounts(await createAccount({ profile: { role: 'coach', displayName: name } }), student);
  await expect(createButton).toBeVisible();
  await page.getByRole('button', { name: t('links.unlink.label', { name }) }).click();
  await captureScreen('links-unlink');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await captureScreen('links-coaches');

  await page.getByRole('button', { name: `${t('links.sendMessage')}: ${name}` }).click();
  await expect(page.getByText(t('messages.empty.title'))).toBeVisible();
  await captureScreen('messages-thread-empty');
});

test('a conversation', async ({ t, clock, createAccount, openDevice, captureScreen }) => {
  const student = await createAccount();
  const coach = await createAccount({ profile: COACH_PROFILE });
  await linkAccounts(await createAccount({ profile: { role: 'coach' } }), student);
  const linkId = await linkAccounts(coach, student);
  await sendMessagesAs(coach, linkId, ['Deneme nasıl geçti?']);
  await sendMessagesAs(student, linkId, [
    'Türkçe iyiydi hocam ama matematikte süre yetmedi, son 8 soruya bakamadım.',
    '78 net',
  ]);
  await clock.advanceByMs(DAY_MS);
  await sendMessagesAs(coach, linkId, ['Çok iyi!', 'Bu hafta her gün süre tutarak 20 problem çözelim.']);
  const page = await openDevice(student, '/messages');
  await expect(page.getByText('20 problem')).toBeVisible();
  await captureScreen('messages-list');

  await page.getByText('20 problem').click();
  await expect(page.getByText('78 net')).toBeVisible();
  const composer = page.getByRole('textbox', { name: t('messages.composer.label') });
  await composer.fill('Tamam hocam');
  await captureScreen('messages-thread');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('messages.composer.send'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('messages.resend') })).toBeVisible();
  await composer.fill('Uzun bir mesaj. '.repeat(64));
  await captureScreen('messages-thread-offline');

  await removeLink({ client: coach.client, path: { linkId } });
  await page.context().setOffline(false);
  await expect(page.getByText(t('messages.closed.title'))).toBeVisible();
  await captureScreen('messages-thread-closed');
});
