import { useState, type ReactElement } from 'react';

import { HomeScreenPreview } from '@/components/widgets/HomeScreenPreview';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { SPACE } from '@/theme/metrics';

type Props = { snapshot: WidgetSnapshot; nowMs: number };

/** Draws the published snapshot, including the states in which the app's widget help screen is unreachable. */
export function SnapshotPreview({ snapshot, nowMs }: Props): ReactElement {
  const [container, setContainer] = useState<HTMLDivElement | null>(null);
  return (
    <div ref={setContainer}>
      {container && (
        <HomeScreenPreview snapshot={snapshot} nowMs={nowMs} width={container.clientWidth - 2 * SPACE.md} />
      )}
    </div>
  );
}
