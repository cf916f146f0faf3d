import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { InsideSheetContext } from '@/context/overlay-context';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { applyOpacity } from '@/theme/themes';
import { TEXT_STYLES } from '@/theme/typography';

/** A form passes it to focus, and so scroll to, its first invalid field. */
export type InputRef = (input: Pick<TextInput, 'focus'> | null | undefined) => void;

type Props = TextInputProps & { ref?: InputRef };

/** A themed input without a frame. Inside a sheet it lifts the sheet above the keyboard. */
export function BareTextInput({ style, ...props }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const { t } = useTranslator();
  const returnKeyLabel = t(props.returnKeyType === 'next' ? 'common.continue' : 'common.done');
  const Input = use(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // The iOS number pad has no return key. React Native adds a button for it, by default in English.
      inputAccessoryViewButtonLabel={props.returnKeyType && returnKeyLabel}
      placeholderTextColor={colors.textSubdued}
      cursorColor={colors.primary}
      selectionColor={applyOpacity(colors.primary, 0.5)}
      maxFontSizeMultiplier={2}
      style={StyleSheet.flatten([TEXT_STYLES.input, styles.input, { color: colors.text }, style])}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
