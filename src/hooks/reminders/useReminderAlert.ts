import { useEffect, useEffectEvent } from 'react';

import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useStartFocus } from '@/hooks/timer/useStartFocus';
import { useOverlays } from '@/hooks/useOverlays';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import type { InboxNotification } from '@/lib/records';
import { markNotificationsRead } from '@/services/inbox/inbox-actions';
import { selectActivePhase, selectEndedBlock } from '@/services/timer/timer-selectors';

import { useDueReminder } from './useDueReminder';

/** Shows the due reminder as a dialog when the system may not show it. Call it once. */
export function useReminderAlert(): void {
  const services = useServices();
  const { t } = useTranslator();
  const { showDialog } = useOverlays();
  const startFocus = useStartFocus();
  const dueReminder = useDueReminder();
  const { permission = 'granted' } = useNotificationPermission();

  const showAlert = useEffectEvent((reminder: InboxNotification) => {
    const state = services.store.getState();
    const isStudying = selectActivePhase(state) !== null || selectEndedBlock(state) !== null;
    if (isStudying) return;

    const markRead = (): void => markNotificationsRead(services, [reminder]);
    function acceptReminder(): void {
      markRead();
      startFocus();
    }
    showDialog({
      title: t('inbox.reminder.title'),
      message: t('inbox.reminder.body'),
      mascotPose: 'focus',
      actions: [{ label: t('home.hero.startFocus'), onPress: acceptReminder }],
      cancelLabel: t('inbox.reminder.dismiss'),
      onCancel: markRead,
    });
  });

  useEffect(() => {
    if (dueReminder && permission !== 'granted') showAlert(dueReminder);
  }, [dueReminder, permission]);
}
