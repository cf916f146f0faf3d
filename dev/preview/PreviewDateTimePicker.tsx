import { format, parse } from 'date-fns';
import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { DateTimePickerProps } from '@/services/device/date-time-picker';
import { RADII, SPACE } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's date or time input, in place of the system picker. */
export function PreviewDateTimePicker({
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
  const inputRef = useRef<HTMLInputElement>(null);
  const inputFormat = INPUT_FORMATS[mode];

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) onConfirm(parse(inputRef.current.value, inputFormat, initialValue));
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        data-testid="date-time-picker"
        aria-label={title}
        type={mode}
        required
        defaultValue={format(initialValue, inputFormat)}
        min={minimumDate && format(minimumDate, inputFormat)}
        max={maximumDate && format(maximumDate, inputFormat)}
        style={{
          padding: SPACE.lg,
          border: `1.5px solid ${colors.primary}`,
          borderRadius: RADII.control,
          background: colors.surfaceInset,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `24px ${FONT_FAMILIES.extraBold}`,
        }}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}
