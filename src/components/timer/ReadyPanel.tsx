import { useState, type ReactElement } from 'react';

import { useTimerState } from '@/hooks/timer/useTimerState';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { updateProfile } from '@/services/account/profile-actions';

import { CyclePosition } from './CyclePosition';
import { PresetChips } from './PresetChips';
import { StartButton } from './StartButton';
import { TimerSettingsSheet } from './TimerSettingsSheet';
import { TodaySessions } from './TodaySessions';

/** What the Focus screen shows under the dial while nothing runs and no break is due. */
export function ReadyPanel(): ReactElement {
  const services = useServices();
  const settings = useProfile();
  const { mode, completedBlockCount } = useTimerState();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  return (
    <>
      {mode === 'work' && completedBlockCount > 0 && <CyclePosition />}
      {mode === 'work' && (
        <PresetChips
          lengths={settings}
          onSelect={(preset) => updateProfile(services, preset)}
          onCustomize={() => setIsSettingsOpen(true)}
        />
      )}
      <StartButton />
      <TodaySessions />
      {isSettingsOpen && <TimerSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </>
  );
}
