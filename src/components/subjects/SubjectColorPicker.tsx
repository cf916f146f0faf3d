import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { RADII } from '@/theme/metrics';
import { getSubjectColor } from '@/theme/themes';

import { OptionGrid } from './OptionGrid';

/** In the order of `Theme.subjectColors`. */
const COLOR_NAMES = [
  'blue',
  'rose',
  'green',
  'amber',
  'purple',
  'teal',
  'magenta',
  'lime',
  'orange',
  'indigo',
  'brown',
  'gray',
] as const;

type Props = { value: number; onChange: (colorIndex: number) => void };

export function SubjectColorPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const theme = useTheme();

  return (
    <OptionGrid
      label={t('subjects.form.color')}
      options={COLOR_NAMES.map((name, colorIndex) => ({ value: colorIndex, label: t(`subjects.colors.${name}`) }))}
      value={value}
      onChange={onChange}
      renderOption={(colorIndex) => (
        <View style={[styles.swatch, { backgroundColor: getSubjectColor(theme, colorIndex) }]}>
          {colorIndex === value && <Icon name="checkmark" color="onPrimary" />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
