import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { joinDetails } from '@/lib/join-details';
import { createRingsSvg } from '@/lib/widgets/rings-svg';
import { formatEntryLabel } from '@/lib/widgets/snapshot-content';
import type { WidgetEntry, WidgetSnapshot } from '@/lib/widgets/snapshot-types';
import { listLinkButtons } from '@/lib/widgets/widget-buttons';
import { getMediumLayout, type WidgetLayout } from '@/lib/widgets/widget-layout';
import { RADII } from '@/theme/metrics';

import { PreviewMetric } from './PreviewMetric';
import { PreviewRings } from './PreviewRings';
import { PreviewSurface } from './PreviewSurface';
import { PreviewText } from './PreviewText';

type Props = { snapshot: WidgetSnapshot; entry: WidgetEntry; layout: WidgetLayout; countdownText: string | null };

export function MediumPreview({ snapshot, entry, layout, countdownText }: Props): ReactElement {
  const { palette } = snapshot;
  const { scale } = layout;
  const ringsSvg = createRingsSvg(entry, palette, useId());
  const { gap, ringsSize, detailsWidth: width, buttonHeight } = getMediumLayout(layout);
  const label = joinDetails([formatEntryLabel(entry), countdownText]);

  return (
    <PreviewSurface label={label} color={palette.surface} layout={layout} style={[styles.content, { gap }]}>
      <PreviewRings svg={ringsSvg} size={ringsSize}>
        {entry.streak.isGoalMet ? (
          <Mascot pose="success" size={ringsSize * 0.21} />
        ) : (
          <Icon name="flame" size={ringsSize * 0.15} color={palette.streakGradient[1]} />
        )}
        <PreviewText text={String(entry.streak.dayCount)} size={ringsSize * 0.13} weight="black" color={palette.text} />
      </PreviewRings>
      <View style={{ width }}>
        <PreviewMetric name="minutes" entry={entry} palette={palette} width={width} scale={scale} />
        <PreviewMetric name="questions" entry={entry} palette={palette} width={width} scale={scale} />
        {countdownText !== null && (
          <PreviewText text={countdownText} size={12 * scale} weight="bold" color={palette.textSubdued} />
        )}
        <Row gap={6 * scale} style={{ marginTop: gap }}>
          {listLinkButtons(snapshot).map(({ icon, title, color, fill }) => (
            <Row key={icon} gap={4 * scale} style={[styles.button, { height: buttonHeight }]}>
              <GradientFill colors={fill} borderRadius={RADII.tile * scale} />
              <Icon name={icon} size={14 * scale} color={color} />
              <PreviewText text={title} size={14 * scale} weight="extraBold" color={color} />
            </Row>
          ))}
        </Row>
      </View>
    </PreviewSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, justifyContent: 'center' },
});
