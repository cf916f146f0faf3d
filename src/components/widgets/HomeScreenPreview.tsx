import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { findEntryAt, formatCountdownAt } from '@/lib/widgets/snapshot-content';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { getWidgetLayout } from '@/lib/widgets/widget-layout';
import { SPACE } from '@/theme/metrics';

import { CounterPreview } from './CounterPreview';
import { MediumPreview } from './MediumPreview';
import { MessagePreview } from './MessagePreview';
import { SmallPreview } from './SmallPreview';
import { Wallpaper } from './Wallpaper';

type Props = { snapshot: WidgetSnapshot; nowMs: number; width: number };

export function HomeScreenPreview({ snapshot, nowMs, width }: Props): ReactElement {
  const entry = findEntryAt(snapshot, nowMs);
  const height = (width - SPACE.md) / 2;
  const small = { snapshot, layout: getWidgetLayout({ width: height, height }) };
  const medium = { snapshot, layout: getWidgetLayout({ width, height }) };

  if (!entry) {
    return (
      <Wallpaper>
        <MessagePreview {...medium} />
      </Wallpaper>
    );
  }
  return (
    <Wallpaper>
      <Row gap={SPACE.md}>
        <SmallPreview {...small} entry={entry} />
        {snapshot.counter ? (
          <CounterPreview {...small} entry={entry} counter={snapshot.counter} />
        ) : (
          <MessagePreview {...small} />
        )}
      </Row>
      <MediumPreview {...medium} entry={entry} countdownText={formatCountdownAt(snapshot, nowMs)} />
    </Wallpaper>
  );
}
