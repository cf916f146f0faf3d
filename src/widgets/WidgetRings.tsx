'use no memo';

import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { createRingsSvg } from '@/lib/widgets/rings-svg';
import type { WidgetEntry, WidgetPalette } from '@/lib/widgets/snapshot-types';

type Props = { entry: WidgetEntry; palette: WidgetPalette; size: number; children: ReactNode };

/** Centers `children` inside the rings. */
export function WidgetRings({ entry, palette, size, children }: Props): ReactElement {
  const square = { width: size, height: size };
  return (
    <OverlapWidget style={square}>
      <SvgWidget svg={createRingsSvg(entry, palette, 'ring')} style={square} />
      <FlexWidget style={{ ...square, alignItems: 'center', justifyContent: 'center' }}>{children}</FlexWidget>
    </OverlapWidget>
  );
}
