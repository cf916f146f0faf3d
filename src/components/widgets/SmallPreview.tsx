import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { createRingsSvg } from '@/lib/widgets/rings-svg';
import { formatEntryLabel } from '@/lib/widgets/snapshot-content';
import type { WidgetEntry, WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { getSmallLayout, type WidgetLayout } from '@/lib/widgets/widget-layout';
import { RADII } from '@/theme/metrics';
import { getWidgetTint } from '@/theme/widget-theme';

import { PreviewMetric } from './PreviewMetric';
import { PreviewRings } from './PreviewRings';
import { PreviewSurface } from './PreviewSurface';
import { PreviewText } from './PreviewText';

type Props = { snapshot: WidgetSnapshot; entry: WidgetEntry; layout: WidgetLayout };

export function SmallPreview({ snapshot: { palette }, entry, layout }: Props): ReactElement {
  const ringsSvg = createRingsSvg(entry, palette, useId());
  const { scale, contentWidth: width } = layout;
  const { ringsSize, pillHeight } = getSmallLayout(layout);
  const pill = {
    height: pillHeight,
    paddingHorizontal: 7 * scale,
    backgroundColor: getWidgetTint(palette, palette.streak),
  };
  return (
    <PreviewSurface label={formatEntryLabel(entry)} color={palette.surface} layout={layout}>
      <PreviewRings svg={ringsSvg} size={ringsSize}>
        {entry.streak.isGoalMet && <Mascot pose="success" size={ringsSize * 0.38} />}
      </PreviewRings>
      <Row gap={2 * scale} style={[styles.pill, pill]}>
        <Icon name="flame" size={12 * scale} color={palette.streak} />
        <PreviewText text={String(entry.streak.dayCount)} size={12 * scale} weight="extraBold" color={palette.streak} />
      </Row>
      <PreviewMetric name="minutes" entry={entry} palette={palette} width={width} scale={scale} />
      <PreviewMetric name="questions" entry={entry} palette={palette} width={width} scale={scale} />
    </PreviewSurface>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: 0, right: 0, borderRadius: RADII.pill },
});
