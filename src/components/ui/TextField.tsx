import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SIZES, SPACE } from '@/theme/metrics';

import { BareTextInput, type InputRef } from './BareTextInput';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  /** Keeps `label` for screen readers only, where an icon and a placeholder already name the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  errorMessage?: string;
  ref?: InputRef;
};

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" color="textSubdued" aria-hidden>
          {label}
        </Text>
      )}
      <Row gap={0} style={[styles.frame, isFocused && styles.focused, errorMessage !== undefined && styles.invalid]}>
        {icon && <IconTile icon={icon} />}
        <BareTextInput
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      <FieldError message={errorMessage} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    paddingHorizontal: 5,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: SIZES.control - 2, paddingHorizontal: SPACE.md },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
