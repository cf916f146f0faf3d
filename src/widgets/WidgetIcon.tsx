'use no memo';

import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import type { Color } from '@/theme/themes';

/** `flame` and `play` are the outlines of the Ionicons of those names (MIT License, Ionic). */
const ICON_PATHS = {
  flame:
    'M394.23 197.56a300.43 300.43 0 0 0-53.37-90C301.2 61.65 249.05 32 208 32a16 16 0 0 0-15.48 20c13.87 53-14.88 97.07-45.31 143.72C122 234.36 96 274.27 96 320c0 88.22 71.78 160 160 160s160-71.78 160-160c0-43.3-7.32-84.49-21.77-122.44zm-105.9 221.13C278 429.69 265.05 432 256 432s-22-2.31-32.33-13.31S208 390.24 208 368c0-25.14 8.82-44.28 17.34-62.78 4.95-10.74 10-21.67 13-33.37a8 8 0 0 1 12.49-4.51A126.48 126.48 0 0 1 275 292c18.17 24 29 52.42 29 76 0 22.24-5.42 39.77-15.67 50.69z',
  play: 'M133 440a35.37 35.37 0 0 1-17.5-4.67c-12-6.8-19.46-20-19.46-34.33V111c0-14.37 7.46-27.53 19.46-34.33a35.13 35.13 0 0 1 35.77.45l247.85 148.36a36 36 0 0 1 0 61l-247.89 148.4A35.5 35.5 0 0 1 133 440z',
  add: 'M224 80a32 32 0 0 1 64 0v144h144a32 32 0 0 1 0 64H288v144a32 32 0 0 1-64 0V288H80a32 32 0 0 1 0-64h144z',
};

type Props = { name: keyof typeof ICON_PATHS; size: number; color: Color };

export function WidgetIcon({ name, size, color }: Props): ReactElement {
  const path = `<path d="${ICON_PATHS[name]}" fill="${color}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">${path}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
