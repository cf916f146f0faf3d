import { router } from 'expo-router';

const STUDENT_TAB_PATH = /^\/student\/(today|questions|focus|subjects|stats)$/;

/** Opens `url` from any screen. For a tab, `router.navigate` on a pushed screen would push a second copy of the tabs. */
export function navigateToRoute(url: string): void {
  if (STUDENT_TAB_PATH.test(url) && router.canDismiss()) router.dismissTo(url);
  else router.navigate(url);
}
