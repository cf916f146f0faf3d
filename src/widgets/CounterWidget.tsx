'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { formatCounterLabel, getMetricRatio } from '@/lib/widgets/snapshot-content';
import type { WidgetCounter, WidgetEntry, WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { listCounterButtons } from '@/lib/widgets/widget-buttons';
import type { WidgetLayout } from '@/lib/widgets/widget-layout';
import { applyOpacity } from '@/theme/themes';

import { CounterButton } from './CounterButton';
import { WidgetMetricLine } from './WidgetMetricLine';
import { WidgetSurface } from './WidgetSurface';
import { WidgetText } from './WidgetText';

type Props = { snapshot: WidgetSnapshot; entry: WidgetEntry; counter: WidgetCounter; layout: WidgetLayout };

export function CounterWidget({ snapshot, entry, counter, layout }: Props): ReactElement {
  const { palette } = snapshot;
  const { scale, contentWidth: width } = layout;
  const dotSize = 9 * scale;
  const bar = { height: 5 * scale, borderRadius: 2.5 * scale };

  return (
    <WidgetSurface snapshot={snapshot} layout={layout} label={formatCounterLabel(counter, entry)}>
      <FlexWidget style={{ width, flexDirection: 'row', alignItems: 'center', flexGap: 5 * scale }}>
        <FlexWidget
          style={{ width: dotSize, height: dotSize, borderRadius: dotSize / 2, backgroundColor: counter.color }}
        />
        <WidgetText text={counter.title} size={13 * scale} weight="extraBold" color={palette.text} />
      </FlexWidget>
      <WidgetMetricLine name="questions" entry={entry} palette={palette} width={width} scale={scale} />
      {entry.questions.goal > 0 && (
        <FlexWidget style={{ ...bar, width, backgroundColor: applyOpacity(palette.questions, 0.15) }}>
          <FlexWidget
            style={{ ...bar, width: width * getMetricRatio(entry.questions), backgroundColor: palette.questions }}
          />
        </FlexWidget>
      )}
      <FlexWidget
        style={{ flex: 1, width, height: 0, flexDirection: 'row', flexGap: 6 * scale, marginTop: 10 * scale }}
      >
        {listCounterButtons(snapshot, entry).map((content) => (
          <CounterButton
            key={content.outcome}
            content={content}
            target={counter.target}
            palette={palette}
            scale={scale}
          />
        ))}
      </FlexWidget>
    </WidgetSurface>
  );
}
