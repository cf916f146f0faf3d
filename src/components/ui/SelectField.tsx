import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import { SIZES, SPACE } from '@/theme/metrics';
import type { ThemeColor } from '@/theme/themes';

import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon: IconName;
  iconColor?: ThemeColor;
  onPress: () => void;
  /** Makes the field optional: a clear button shows while it has a value. */
  onClear?: () => void;
  errorMessage?: string;
};

/** A form field that opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder = '',
  icon,
  iconColor,
  onPress,
  onClear,
  errorMessage,
}: Props): ReactElement {
  const { t } = useTranslator();
  const isClearable = onClear !== undefined && valueText !== null;

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Touchable aria-label={`${label}: ${valueText ?? placeholder}`} onPress={() => onPress()} style={styles.button}>
        <IconTile icon={icon} color={iconColor} />
        <Text
          variant={valueText === null ? 'body' : 'label'}
          color={valueText === null ? 'textSubdued' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        {!isClearable && <Icon name="chevron-down" size={18} color="textSubdued" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textSubdued"
          label={`${t('common.clear')}: ${label}`}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: SIZES.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: 5,
    paddingRight: SPACE.md,
  },
  value: { flex: 1 },
});
