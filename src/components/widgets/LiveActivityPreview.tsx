import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import { Mascot } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { useTimerPreview } from '@/hooks/widgets/useTimerPreview';
import { RADII, SPACE } from '@/theme/metrics';

import { PreviewText } from './PreviewText';

/** The width of the real banner, at which the sizes below equal those in LiveTimerWidget.swift. */
const BANNER_WIDTH = 360;

type Props = { width: number };

export function LiveActivityPreview({ width }: Props): ReactElement {
  const { content, timeText, ratio, label } = useTimerPreview();
  const scale = width / BANNER_WIDTH;
  const banner = { width, padding: SPACE.lg * scale, backgroundColor: content.surfaceColor };
  return (
    <View role="img" accessible aria-label={label} style={[styles.banner, banner]}>
      <Row gap={10 * scale}>
        <Mascot pose={content.mascotPose} size={48 * scale} />
        <View style={styles.titles}>
          <PreviewText text={content.title} size={16 * scale} weight="extraBold" color={content.textColor} />
          <PreviewText text={content.subtitle} size={13 * scale} weight="bold" color={content.subduedColor} />
        </View>
        <PreviewText text={timeText} size={34 * scale} weight="black" color={content.accentColor} />
      </Row>
      {content.isCountdown && <LinearProgress progress={ratio} color={content.accentColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.sm, borderRadius: RADII.card },
  titles: { flex: 1 },
});
