import type { ReactElement } from 'react';

import { TimerHost } from '@/components/timer/TimerHost';
import { useReminderAlert } from '@/hooks/reminders/useReminderAlert';
import { useTargetReachedToast } from '@/hooks/tasks/useTargetReachedToast';

/** What can interrupt a student on any screen. Mount it once. */
export function StudentAlerts(): ReactElement {
  useReminderAlert();
  useTargetReachedToast();
  return <TimerHost />;
}
