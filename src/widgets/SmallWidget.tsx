'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget } from 'react-native-android-widget';

import { formatEntryLabel } from '@/lib/widgets/snapshot-content';
import type { WidgetEntry, WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { getSmallLayout, type WidgetLayout } from '@/lib/widgets/widget-layout';
import { getWidgetTint } from '@/theme/widget-theme';

import { WidgetIcon } from './WidgetIcon';
import { WidgetMascot } from './WidgetMascot';
import { WidgetMetricLine } from './WidgetMetricLine';
import { WidgetRings } from './WidgetRings';
import { WidgetSurface } from './WidgetSurface';
import { WidgetText } from './WidgetText';

type Props = { snapshot: WidgetSnapshot; entry: WidgetEntry; layout: WidgetLayout };

export function SmallWidget({ snapshot, entry, layout }: Props): ReactElement {
  const { palette } = snapshot;
  const { scale, contentWidth: width } = layout;
  const { ringsAreaHeight: height, ringsSize, pillHeight, areRingsCentered } = getSmallLayout(layout);
  const alignItems = areRingsCentered ? 'center' : 'flex-start';

  return (
    <WidgetSurface snapshot={snapshot} layout={layout} label={formatEntryLabel(entry)}>
      <OverlapWidget style={{ width, height }}>
        <FlexWidget style={{ width, height, alignItems, justifyContent: 'center' }}>
          <WidgetRings entry={entry} palette={palette} size={ringsSize}>
            {entry.streak.isGoalMet && <WidgetMascot pose="success" size={ringsSize * 0.38} />}
          </WidgetRings>
        </FlexWidget>
        <FlexWidget style={{ width, alignItems: 'flex-end' }}>
          <FlexWidget
            style={{
              height: pillHeight,
              flexDirection: 'row',
              alignItems: 'center',
              flexGap: 2 * scale,
              paddingHorizontal: 7 * scale,
              borderRadius: pillHeight / 2,
              backgroundColor: getWidgetTint(palette, palette.streak),
            }}
          >
            <WidgetIcon name="flame" size={12 * scale} color={palette.streak} />
            <WidgetText
              text={String(entry.streak.dayCount)}
              size={12 * scale}
              weight="extraBold"
              color={palette.streak}
            />
          </FlexWidget>
        </FlexWidget>
      </OverlapWidget>
      <WidgetMetricLine name="minutes" entry={entry} palette={palette} width={width} scale={scale} />
      <WidgetMetricLine name="questions" entry={entry} palette={palette} width={width} scale={scale} />
    </WidgetSurface>
  );
}
