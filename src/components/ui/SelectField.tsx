import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { useTranslator } from '@/hooks/useTranslator';
import { RADII, SIZES, SPACE } from '@/theme/metrics';
import type { ThemeColor } from '@/theme/themes';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Row } from './Row';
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
  const styles = useStyles();
  const isClearable = onClear !== undefined && valueText !== null;

  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSubdued" aria-hidden>
        {label}
      </Text>
      <Row gap={0} style={[styles.frame, errorMessage !== undefined && styles.invalid]}>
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
      </Row>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.danger },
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
}));
