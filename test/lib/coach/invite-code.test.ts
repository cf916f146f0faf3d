import { getTranslator } from '@/i18n/translator';
import { extractInviteCode } from '@/lib/coach/invite-code';

test.each(['K7M4PX', ' k7m 4px ', 'K7M-4PX', 'K7M4PX.'])('extracts the code from %j', (text) => {
  expect(extractInviteCode(text)).toBe('K7M4PX');
});

test.each(['en', 'tr'] as const)("extracts the code from the student's shared message in %s", (language) => {
  const { t } = getTranslator(language, 'en-GB', null);

  expect(extractInviteCode(t('links.invite.shareText', { code: 'K7M4PX', day: '9 Jan', time: '10:00' }))).toBe(
    'K7M4PX',
  );
});

test.each(['', 'K7M4P', 'K7M4PXA'])('finds no code in %j', (text) => {
  expect(extractInviteCode(text)).toBeNull();
});
