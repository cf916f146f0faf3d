import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useSaveProfile } from '@/hooks/settings/useSaveProfile';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

import { NotificationStatusRow } from './NotificationStatusRow';
import { ReminderTimeField } from './ReminderTimeField';

const DEFAULT_REMINDER_TIME = '20:00';

type Props = { onClose: () => void };

export function ReminderSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslator();
  const { permission, enableNotifications } = useNotificationPermission();
  const saveProfile = useSaveProfile(onClose);
  const savedTime = useProfile().reminderTime;
  const [reminderTime, setReminderTime] = useState(savedTime);
  const isEnabled = reminderTime !== null;

  function saveReminder(): void {
    saveProfile({ reminderTime });
    if (isEnabled && permission === 'undetermined') enableNotifications();
  }

  return (
    <Sheet title={t('settings.reminder.title')} hasUnsavedChanges={reminderTime !== savedTime} onClose={onClose}>
      <SwitchRow
        title={t('settings.reminder.toggle')}
        subtitle={t('settings.reminder.hint')}
        leading={<IconTile icon="alarm" color="streak" />}
        value={isEnabled}
        onChange={(shouldEnable) => setReminderTime(shouldEnable ? (savedTime ?? DEFAULT_REMINDER_TIME) : null)}
      />
      {isEnabled && <ReminderTimeField value={reminderTime} onChange={setReminderTime} />}
      {isEnabled && permission === 'denied' && <NotificationStatusRow />}
      <Button label={t('common.save')} onPress={saveReminder} />
    </Sheet>
  );
}
