import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslator } from '@/hooks/useTranslator';

import { TargetButton } from './TargetButton';
import { TimerSettingsSheet } from './TimerSettingsSheet';

export function FocusHeader(): ReactElement {
  const { t } = useTranslator();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  return (
    <HeaderBar>
      <TargetButton />
      <IconButton icon="expand" label={t('timer.desk.open')} onPress={() => router.navigate('/student/desk')} />
      <IconButton icon="options-outline" label={t('timer.settings.title')} onPress={() => setIsSettingsOpen(true)} />
      {isSettingsOpen && <TimerSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </HeaderBar>
  );
}
