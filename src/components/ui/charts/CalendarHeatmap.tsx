import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/theme/metrics';

import { HeatmapCell, type HeatLevel } from './HeatmapCell';

const CELL_HEIGHT = 38;

export type HeatmapDay = { label: string; accessibilityLabel: string; level: HeatLevel; isOutlined: boolean };

type Props = {
  columnLabels: readonly string[];
  /** One row per week; null leaves a cell empty. */
  weeks: readonly (readonly (HeatmapDay | null)[])[];
};

/** Days at the highest level also carry a flame, so that color is not the only cue. */
export function CalendarHeatmap({ columnLabels, weeks }: Props): ReactElement {
  function renderDay(day: HeatmapDay | null, columnIndex: number): ReactElement {
    if (day === null) return <View key={columnIndex} style={styles.column} />;
    const isFull = day.level === 3;
    return (
      <View key={columnIndex} accessible role="img" aria-label={day.accessibilityLabel} style={styles.column}>
        <HeatmapCell level={day.level} height={CELL_HEIGHT} isOutlined={day.isOutlined}>
          <Text variant="tag" color={isFull ? 'scrim' : 'text'} maxFontSizeMultiplier={1.2}>
            {day.label}
          </Text>
          {isFull && <Icon name="flame" size={11} color="scrim" />}
        </HeatmapCell>
      </View>
    );
  }

  return (
    <View style={styles.calendar}>
      <Row aria-hidden gap={SPACE.xs}>
        {columnLabels.map((label) => (
          <Text key={label} variant="micro" color="textSubdued" isCentered style={styles.column}>
            {label}
          </Text>
        ))}
      </Row>
      {weeks.map((days, rowIndex) => (
        <Row key={rowIndex} gap={SPACE.xs}>
          {days.map(renderDay)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACE.xs },
  column: { flex: 1 },
});
