import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TimeField } from '@/components/ui/TimeField';
import { useTranslator } from '@/hooks/useTranslator';
import { parseTimeOfDay } from '@/lib/settings/time-of-day';

const SUGGESTED_TIMES = ['08:00', '17:00', '20:00', '21:30'];

/** `value` is `HH:mm`. */
type Props = { value: string; onChange: (value: string) => void };

export function ReminderTimeField({ value, onChange }: Props): ReactElement {
  const { t, formatTime } = useTranslator();
  return (
    <>
      <TimeField label={t('settings.reminder.time')} value={value} onChange={onChange} />
      <ChipRow>
        {SUGGESTED_TIMES.map((time) => (
          <Chip
            key={time}
            label={formatTime(parseTimeOfDay(time).getTime())}
            isSelected={time === value}
            onPress={() => onChange(time)}
          />
        ))}
      </ChipRow>
    </>
  );
}
