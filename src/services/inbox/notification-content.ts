import type { Translate } from '@/i18n/translate';
import type { InboxNotification } from '@/lib/records';
import type { LocalNotification } from '@/services/notifications/notifier';

/** Translates a notification, and returns the route of the item that it is about. */
export function getNotificationContent(
  t: Translate,
  { kind, parameters }: Pick<InboxNotification, 'kind' | 'parameters'>,
): Omit<LocalNotification, 'fireAtMs'> {
  const { coachName = '', senderName = '', title = '', taskId = '', linkId = '' } = parameters;
  switch (kind) {
    case 'reminder':
      return { title: t('inbox.reminder.title'), body: t('inbox.reminder.body'), url: '/student/today' };
    case 'task_assigned':
      return {
        title: t('inbox.taskAssigned', { name: coachName }),
        body: title,
        url: `/student/tasks?taskId=${taskId}`,
      };
    case 'message':
      return {
        title: t('inbox.message.title'),
        body: t('inbox.message.body', { name: senderName }),
        url: `/messages/${linkId}`,
      };
    case 'coach_linked':
      return {
        title: t('inbox.coachLinked.title', { name: coachName }),
        body: t('inbox.coachLinked.body'),
        url: '/student/coaches',
      };
  }
}
