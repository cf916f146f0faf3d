import type { Translate } from '@/i18n/translate';
import type { Translator } from '@/i18n/translator';
import { toLocalDate, type LocalDate } from '@/lib/local-date';

/** Returns the accessible name of a control that shows `unreadCount` in a badge. */
export function formatUnreadLabel(t: Translate, label: string, unreadCount: number): string {
  return unreadCount > 0 ? t('inbox.unreadLabel', { label, count: unreadCount }) : label;
}

/** Returns the time of `timestamp` if it lies on `today`, and otherwise its day. */
export function formatTimeOrDay({ formatTime, formatDay }: Translator, timestamp: string, today: LocalDate): string {
  const instantMs = Date.parse(timestamp);
  const date = toLocalDate(instantMs);
  return date === today ? formatTime(instantMs) : formatDay(date, today);
}
