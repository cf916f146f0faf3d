import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/themes';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

/** Text that is already large, or sits in a fixed shape, scales less than body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1,
  display: 1.2,
  title: 1.3,
  heading: 1.4,
  value: 1.4,
  micro: 1.2,
};

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      // Unlike `View`, React Native's `Text` ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
