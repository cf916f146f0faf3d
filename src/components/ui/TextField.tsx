import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { createStylesHook } from '@/hooks/useStyles';
import { SIZES, SPACE } from '@/theme/metrics';

import { BareTextInput, type InputRef } from './BareTextInput';
import { FieldFrame } from './FieldFrame';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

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
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      errorMessage={errorMessage}
      style={[styles.frame, isFocused && styles.focused]}
    >
      {icon && <IconTile icon={icon} />}
      <BareTextInput
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { paddingHorizontal: 5 },
  focused: { borderColor: colors.primary },
  input: { flex: 1, minHeight: SIZES.control - 2, paddingHorizontal: SPACE.md },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
