import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/hooks/useTranslator';
import { findTimerPreset, TIMER_PRESETS, type TimerPreset } from '@/lib/timer/timer-presets';

type Props = { lengths: TimerPreset; onSelect: (preset: TimerPreset) => void; onCustomize?: () => void };

function formatLengths({ workMin, breakMin }: TimerPreset): string {
  return `${workMin}/${breakMin}`;
}

export function PresetChips({ lengths, onSelect, onCustomize }: Props): ReactElement {
  const { t } = useTranslator();
  const selectedPreset = findTimerPreset(lengths);

  return (
    <Row role="radiogroup" aria-label={t('timer.settings.presets')} gap={0} style={styles.row}>
      {TIMER_PRESETS.map((preset) => (
        <Chip
          key={preset.workMin}
          label={formatLengths(preset)}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset)}
        />
      ))}
      {onCustomize && (
        <Chip
          label={selectedPreset ? t('timer.settings.custom') : formatLengths(lengths)}
          isSelected={!selectedPreset}
          onPress={onCustomize}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 328, alignSelf: 'center', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
