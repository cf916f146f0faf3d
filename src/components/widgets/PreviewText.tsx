import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Color } from '@/theme/themes';
import { FONT_FAMILIES } from '@/theme/typography';

type Props = {
  text: string;
  size: number;
  weight: keyof typeof FONT_FAMILIES;
  color: Color;
  maxLines?: number;
  isCentered?: boolean;
};

/** Part of a picture of a widget, so it scales with the picture and not with the system's text size. */
export function PreviewText({ text, size, weight, color, maxLines = 1, isCentered }: Props): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLines}
      isCentered={isCentered}
      style={[styles.text, { fontFamily: FONT_FAMILIES[weight], fontSize: size, color }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
