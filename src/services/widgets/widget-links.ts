export const WIDGET_LINKS = {
  /** Redirects to the first screen for the account's role, or to sign-in. */
  start: 'tane:///',
  today: 'tane://student/today',
  timer: 'tane://student/focus',
  startFocus: 'tane://student/focus?action=start',
  counter: 'tane://student/questions',
};
