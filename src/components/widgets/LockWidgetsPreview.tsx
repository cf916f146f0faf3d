import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { createGoalRingSvg } from '@/lib/widgets/rings-svg';
import { formatEntryLabel, formatMetric, getMetricRatio } from '@/lib/widgets/snapshot-content';
import type { WidgetEntry } from '@/lib/widgets/snapshot-types';
import { SPACE } from '@/theme/metrics';
import type { Color } from '@/theme/themes';

import { PreviewRings } from './PreviewRings';
import { PreviewText } from './PreviewText';

type Props = { entry: WidgetEntry; color: Color };

/** The circular and the rectangular Lock Screen widget. */
export function LockWidgetsPreview({ entry, color }: Props): ReactElement {
  return (
    <Row role="img" accessible aria-label={formatEntryLabel(entry)} gap={SPACE.lg} style={styles.widgets}>
      <PreviewRings svg={createGoalRingSvg(entry, color)} size={66}>
        <Icon name="flame" size={14} color={color} />
        <PreviewText text={String(entry.streak.dayCount)} size={17} weight="black" color={color} />
      </PreviewRings>
      <View style={styles.metrics}>
        {[entry.minutes, entry.questions].map((metric) => (
          <View key={metric.caption} style={styles.metric}>
            <PreviewText text={formatMetric(metric)} size={13} weight="extraBold" color={color} />
            {metric.goal > 0 && <LinearProgress progress={getMetricRatio(metric)} color={color} height={5} />}
          </View>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  widgets: { marginBottom: SPACE.sm },
  metrics: { width: 150, gap: SPACE.xs },
  metric: { gap: 2 },
});
