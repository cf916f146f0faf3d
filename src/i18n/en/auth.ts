export const auth = {
  language: 'Language',
  languageNames: { tr: 'Türkçe', en: 'English' },
  tagline: 'Every minute and every question counts.',
  email: {
    title: 'Sign in or create an account',
    label: 'Email address',
    invalid: 'Enter an address such as name@example.com.',
    submit: 'Email me a code',
    hint: 'No password. We send a 6-digit code.',
  },
  code: {
    header: 'Sign in',
    title: 'Check your email',
    sentTo: 'We sent a 6-digit code to',
    label: '6-digit code',
    invalid: 'That code is wrong or has expired. Check it, or get a new one.',
    submit: 'Sign in',
    paste: 'Paste',
    resend: 'Send a new code',
    resendIn: 'New code in %{count} s',
    resent: 'A new code is on its way',
    hint: 'The code works for 10 minutes. Can’t find it? Look in your spam folder.',
  },
  renew: {
    title: 'Sign in again',
    message: 'You’ve been signed out of %{email}. Your work is safe on this phone and will sync once you sign in.',
    banner: 'Sign in again to keep syncing. Your work is safe on this phone.',
  },
  firstSync: {
    title: 'Getting things ready',
    message: 'Bringing your account to this phone.',
    progress: 'Download progress',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    synced: 'Everything is synced. Your data leaves this phone and returns when you sign in.',
    unsynced: {
      one: '%{count} record hasn’t synced yet. If you sign out now, it will be lost.',
      other: '%{count} records haven’t synced yet. If you sign out now, they will be lost.',
    },
  },
};
