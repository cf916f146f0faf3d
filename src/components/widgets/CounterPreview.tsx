import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { formatCounterLabel, getMetricRatio } from '@/lib/widgets/snapshot-content';
import type { WidgetCounter, WidgetEntry, WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { listCounterButtons } from '@/lib/widgets/widget-buttons';
import type { WidgetLayout } from '@/lib/widgets/widget-layout';
import { RADII } from '@/theme/metrics';
import { applyOpacity } from '@/theme/themes';
import { getWidgetTint } from '@/theme/widget-theme';

import { PreviewMetric } from './PreviewMetric';
import { PreviewSurface } from './PreviewSurface';
import { PreviewText } from './PreviewText';

type Props = { snapshot: WidgetSnapshot; entry: WidgetEntry; counter: WidgetCounter; layout: WidgetLayout };

export function CounterPreview({ snapshot, entry, counter, layout }: Props): ReactElement {
  const { palette } = snapshot;
  const { scale, contentWidth } = layout;
  return (
    <PreviewSurface label={formatCounterLabel(counter, entry)} color={palette.surface} layout={layout}>
      <Row gap={5 * scale}>
        <Icon name="ellipse" size={10 * scale} color={counter.color} />
        <PreviewText text={counter.title} size={13 * scale} weight="extraBold" color={palette.text} />
      </Row>
      <PreviewMetric name="questions" entry={entry} palette={palette} width={contentWidth} scale={scale} />
      {entry.questions.goal > 0 && (
        <LinearProgress progress={getMetricRatio(entry.questions)} color={palette.questions} height={5 * scale} />
      )}
      <View style={[styles.buttons, { gap: 6 * scale, marginTop: 10 * scale }]}>
        {listCounterButtons(snapshot, entry).map(({ outcome, title, count, color }) => (
          <View
            key={outcome}
            style={[
              styles.button,
              { backgroundColor: getWidgetTint(palette, color), borderColor: applyOpacity(color, 0.28) },
            ]}
          >
            <PreviewText text={String(count)} size={22 * scale} weight="black" color={color} />
            <PreviewText text={title} size={12 * scale} weight="extraBold" color={color} />
          </View>
        ))}
      </View>
    </PreviewSurface>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile, borderWidth: 1 },
});
