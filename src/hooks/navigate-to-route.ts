import { router } from 'expo-router';

/** Opens `url` from any screen. On a pushed screen, `router.navigate` would push a second copy of the student's tabs. */
export function navigateToRoute(url: string): void {
  if (url.startsWith('/student/') && router.canDismiss()) router.dismissTo(url);
  else router.navigate(url);
}
