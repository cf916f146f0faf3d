'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { getMessageLayout, type WidgetLayout } from '@/lib/widgets/widget-layout';

import { WidgetMascot } from './WidgetMascot';
import { WidgetSurface } from './WidgetSurface';
import { WidgetText } from './WidgetText';

type Props = { snapshot: WidgetSnapshot; layout: WidgetLayout };

export function MessageWidget({ snapshot, layout }: Props): ReactElement {
  const { palette, message } = snapshot;
  const { isWide } = layout;
  const { flexDirection, gap, mascotSize, titleSize, bodySize } = getMessageLayout(layout);
  return (
    <WidgetSurface
      snapshot={snapshot}
      layout={layout}
      label={`${message.title}, ${message.body}`}
      style={{ flexDirection, alignItems: 'center', justifyContent: 'center', flexGap: gap }}
    >
      <WidgetMascot pose="idle" size={mascotSize} />
      <FlexWidget style={{ alignItems: isWide ? 'flex-start' : 'center' }}>
        <WidgetText text={message.title} size={titleSize} weight="black" color={palette.text} />
        <WidgetText
          text={message.body}
          size={bodySize}
          weight="bold"
          color={palette.textSubdued}
          maxLines={3}
          isCentered={!isWide}
        />
      </FlexWidget>
    </WidgetSurface>
  );
}
