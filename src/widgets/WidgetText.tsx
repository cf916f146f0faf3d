'use no memo';

import type { ReactElement } from 'react';
import { TextWidget } from 'react-native-android-widget';

import type { Color } from '@/theme/themes';
import { FONT_FAMILIES } from '@/theme/typography';

type Props = {
  text: string;
  size: number;
  weight: 'bold' | 'extraBold' | 'black';
  color: Color;
  maxLines?: number;
  isCentered?: boolean;
};

/** Scales with the widget and not with the system's text size, since a widget cannot scroll. */
export function WidgetText({ text, size, weight, color, maxLines = 1, isCentered }: Props): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILIES[weight], fontSize: size, color, textAlign: isCentered ? 'center' : 'left' }}
    />
  );
}
