'use no memo';

import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import { findEntryAt, formatCountdownAt } from '@/lib/widgets/snapshot-content';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { getWidgetLayout } from '@/lib/widgets/widget-layout';
import type { WidgetName } from '@/services/widgets/widget-host';

import { CounterWidget } from './CounterWidget';
import { MediumWidget } from './MediumWidget';
import { MessageWidget } from './MessageWidget';
import { SmallWidget } from './SmallWidget';

const COUNTER_NAME: WidgetName = 'QuestionCounter';

/**
 * Returns a widget as of `snapshot.updatedAt`. The library calls the components of this directory as plain
 * functions, so they use no hooks or fragments and never return null.
 */
export function renderAndroidWidget(
  widgetInfo: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
  snapshot: WidgetSnapshot,
): ReactElement {
  const nowMs = Date.parse(snapshot.updatedAt);
  const entry = findEntryAt(snapshot, nowMs);
  const layout = getWidgetLayout(widgetInfo);
  const message = <MessageWidget snapshot={snapshot} layout={layout} />;
  if (!entry) return message;

  const props = { snapshot, entry, layout };
  if (widgetInfo.widgetName === COUNTER_NAME) {
    return snapshot.counter ? <CounterWidget {...props} counter={snapshot.counter} /> : message;
  }
  if (layout.isWide) return <MediumWidget {...props} countdownText={formatCountdownAt(snapshot, nowMs)} />;
  return <SmallWidget {...props} />;
}
