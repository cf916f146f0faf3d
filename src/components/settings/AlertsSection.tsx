import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';
import { parseTimeOfDay } from '@/lib/settings/time-of-day';

import { NotificationStatusRow } from './NotificationStatusRow';
import { ReminderSheet } from './ReminderSheet';
import { SettingsRow } from './SettingsRow';
import { SettingsSheetRow } from './SettingsSheetRow';

export function AlertsSection(): ReactElement {
  const { t, formatTime } = useTranslator();
  const { role, reminderTime } = useProfile();
  const isStudent = role === 'student';
  const reminderSummary =
    reminderTime === null
      ? t('settings.reminder.off')
      : t('settings.reminder.summary', { time: formatTime(parseTimeOfDay(reminderTime).getTime()) });

  return (
    <>
      <SectionTitle title={t('settings.sections.alerts')} />
      <ListCard>
        {isStudent && (
          <SettingsSheetRow
            icon="alarm"
            color="streak"
            title={t('settings.reminder.title')}
            value={reminderSummary}
            sheet={ReminderSheet}
          />
        )}
        <NotificationStatusRow />
        {isStudent && (
          <SettingsRow
            icon="grid"
            color="longBreak"
            title={t('settings.widgets.title')}
            value={t('settings.widgets.summary')}
            onPress={() => router.navigate('/settings/widgets')}
          />
        )}
      </ListCard>
    </>
  );
}
