import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SUBJECT_ICON_NAMES, type SubjectIconName } from '@/lib/subject-style';
import { RADII } from '@/theme/metrics';
import { getSubjectColor } from '@/theme/themes';

import { OptionGrid } from './OptionGrid';

type Props = { value: SubjectIconName; colorIndex: number; onChange: (iconName: SubjectIconName) => void };

export function SubjectIconPicker({ value, colorIndex, onChange }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const selectedStyle = { backgroundColor: getSubjectColor(useTheme(), colorIndex) };

  return (
    <OptionGrid
      label={t('subjects.form.icon')}
      options={SUBJECT_ICON_NAMES.map((name) => ({ value: name, label: t(`subjects.icons.${name}`) }))}
      value={value}
      onChange={onChange}
      renderOption={(name) => (
        <View style={[styles.tile, name === value && selectedStyle]}>
          <Icon name={name} color={name === value ? 'onPrimary' : 'textSubdued'} />
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
}));
