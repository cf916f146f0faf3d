import { useState, type ReactElement } from 'react';

import { ReminderSheet } from '@/components/settings/ReminderSheet';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

export function EmptyInbox(): ReactElement {
  const { t } = useTranslator();
  const { role, reminderTime } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reminderAction = {
    label: t('inbox.empty.setReminder'),
    icon: 'alarm',
    onPress: () => setIsSheetOpen(true),
  } as const;

  return (
    <>
      <MascotMessage
        pose="break"
        title={t('inbox.empty.title')}
        message={t(`inbox.empty.${role}`)}
        action={role === 'student' && reminderTime === null ? reminderAction : undefined}
      />
      {isSheetOpen && <ReminderSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
