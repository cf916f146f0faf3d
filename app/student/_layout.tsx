import type { ReactElement } from 'react';

import { ThemedStack } from '@/components/shell/ThemedStack';
import { TimerHost } from '@/components/timer/TimerHost';
import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { useReminderAlert } from '@/hooks/reminders/useReminderAlert';
import { useTargetReachedToast } from '@/hooks/tasks/useTargetReachedToast';

export const unstable_settings = { anchor: '(tabs)' };

export default function StudentStackLayout(): ReactElement {
  useNotificationTaps();
  useReminderAlert();
  useTargetReachedToast();
  return (
    <>
      <ThemedStack />
      <TimerHost />
    </>
  );
}
