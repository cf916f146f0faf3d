'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { joinDetails } from '@/lib/join-details';
import { formatEntryLabel } from '@/lib/widgets/snapshot-content';
import type { WidgetEntry, WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { listLinkButtons } from '@/lib/widgets/widget-buttons';
import { getMediumLayout, type WidgetLayout } from '@/lib/widgets/widget-layout';

import { LinkButton } from './LinkButton';
import { WidgetIcon } from './WidgetIcon';
import { WidgetMascot } from './WidgetMascot';
import { WidgetMetricLine } from './WidgetMetricLine';
import { WidgetRings } from './WidgetRings';
import { WidgetSurface } from './WidgetSurface';
import { WidgetText } from './WidgetText';

type Props = { snapshot: WidgetSnapshot; entry: WidgetEntry; layout: WidgetLayout; countdownText: string | null };

export function MediumWidget({ snapshot, entry, layout, countdownText }: Props): ReactElement {
  const { palette } = snapshot;
  const { scale } = layout;
  const { gap, ringsSize, detailsWidth: width, buttonHeight } = getMediumLayout(layout);

  return (
    <WidgetSurface
      snapshot={snapshot}
      layout={layout}
      label={joinDetails([formatEntryLabel(entry), countdownText])}
      style={{ flexDirection: 'row', alignItems: 'center', flexGap: gap }}
    >
      <WidgetRings entry={entry} palette={palette} size={ringsSize}>
        {entry.streak.isGoalMet ? (
          <WidgetMascot pose="success" size={ringsSize * 0.21} />
        ) : (
          <WidgetIcon name="flame" size={ringsSize * 0.15} color={palette.streakGradient[1]} />
        )}
        <WidgetText text={String(entry.streak.dayCount)} size={ringsSize * 0.13} weight="black" color={palette.text} />
      </WidgetRings>
      <FlexWidget style={{ width }}>
        <WidgetMetricLine name="minutes" entry={entry} palette={palette} width={width} scale={scale} />
        <WidgetMetricLine name="questions" entry={entry} palette={palette} width={width} scale={scale} />
        {countdownText && (
          <WidgetText text={countdownText} size={12 * scale} weight="bold" color={palette.textSubdued} />
        )}
        <FlexWidget style={{ width, height: buttonHeight, flexDirection: 'row', flexGap: 6 * scale, marginTop: gap }}>
          {listLinkButtons(snapshot).map((content) => (
            <LinkButton key={content.icon} content={content} scale={scale} />
          ))}
        </FlexWidget>
      </FlexWidget>
    </WidgetSurface>
  );
}
