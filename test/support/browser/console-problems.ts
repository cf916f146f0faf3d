import type { Page } from '@playwright/test';

/** Messages from Chromium, or from a library about its own browser support. */
const EXTERNAL_MESSAGES = [
  /^Failed to load resource: /,
  /^Blocked call to navigator\.vibrate /,
  /^\[expo-notifications\] Listening to push token changes is not yet fully supported on web/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /could not find scrollable ref/,
];

/** Appends the uncaught errors, console errors and console warnings of `page` to `problems`. */
export function recordConsoleProblems(page: Page, problems: string[]): void {
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !EXTERNAL_MESSAGES.some((pattern) => pattern.test(message.text()))) problems.push(message.text());
  });
}
