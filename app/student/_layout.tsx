import type { ReactElement } from 'react';

import { ThemedStack } from '@/components/shell/ThemedStack';
import { TimerHost } from '@/components/timer/TimerHost';
import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';

export const unstable_settings = { anchor: '(tabs)' };

export default function StudentStackLayout(): ReactElement {
  useNotificationTaps();
  return (
    <>
      <ThemedStack />
      <TimerHost />
    </>
  );
}
