import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';

import { Button } from './Button';
import { Sheet } from './Sheet';

/** iOS has no picker dialog, so its inline picker is shown in a sheet. */
export function NativeDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslator();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
