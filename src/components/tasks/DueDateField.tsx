import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { DAYS_PER_WEEK, shiftDate, type LocalDate } from '@/lib/local-date';
import { SPACE } from '@/theme/metrics';

type Props = { value: LocalDate | null; onChange: (value: LocalDate | null) => void };

export function DueDateField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const presets = [
    { label: t('common.today'), date: today },
    { label: t('common.tomorrow'), date: shiftDate(today, 1) },
    { label: t('tasks.form.nextWeek'), date: shiftDate(today, DAYS_PER_WEEK) },
  ];

  return (
    <View style={styles.field}>
      <DateField
        label={t('tasks.form.dueDate')}
        placeholder={t('tasks.groups.undated')}
        value={value}
        minimumDate={value !== null && value < today ? value : today}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <ChipRow>
        {presets.map(({ label, date }) => (
          <Chip key={date} label={label} isSelected={date === value} onPress={() => onChange(date)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
});
