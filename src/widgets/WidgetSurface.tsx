'use no memo';

import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import type { WidgetLayout } from '@/lib/widgets/widget-layout';
import { RADII } from '@/theme/metrics';

type Props = {
  snapshot: WidgetSnapshot;
  layout: WidgetLayout;
  label: string;
  style?: FlexWidgetStyle;
  children: ReactNode;
};

/** The root of every widget. A widget is one bitmap, so `label` is all that a screen reader gets from it. */
export function WidgetSurface({ snapshot, layout, label, style, children }: Props): ReactElement {
  return (
    <FlexWidget
      clickAction={snapshot.links.home === null ? 'OPEN_APP' : 'OPEN_URI'}
      clickActionData={{ uri: snapshot.links.home }}
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: layout.padding,
        borderRadius: RADII.card * Math.min(1, layout.scale),
        backgroundColor: snapshot.palette.surface,
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}
