import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';

import { StackedBar, type BarSegment } from './StackedBar';

const MAX_BAR_HEIGHT = 136;
const VALUE_LABEL_HEIGHT = 22;
const PLOT_HEIGHT = MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT;

export type ChartBar = {
  key: string;
  label: string;
  accessibilityLabel: string;
  value: number;
  /** The height of the dashed line behind this bar; 0 draws none. */
  target: number;
  segments: readonly BarSegment[];
  isHighlighted: boolean;
};

type Props = { bars: readonly ChartBar[]; onPressBar: (key: string) => void };

export function DailyBarChart({ bars, onPressBar }: Props): ReactElement {
  const { formatNumber } = useTranslator();
  const { colors } = useTheme();
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.flatMap(({ value, target }) => [value, target]));

  function renderTargetLine({ key, target }: ChartBar, index: number): ReactElement | null {
    if (target === 0) return null;
    const y = PLOT_HEIGHT - (target / maxValue) * MAX_BAR_HEIGHT;
    return (
      <Line
        key={key}
        x1={`${(index * 100) / bars.length}%`}
        x2={`${((index + 1) * 100) / bars.length}%`}
        y1={y}
        y2={y}
        stroke={colors.outline}
        strokeDasharray="3 3"
      />
    );
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map(renderTargetLine)}
        </Svg>
      </View>
      {bars.map((bar) => (
        <Touchable
          key={bar.key}
          aria-label={bar.accessibilityLabel}
          onPress={() => onPressBar(bar.key)}
          style={styles.column}
        >
          <View style={styles.plot}>
            {bar.value > 0 && (
              <Text variant="micro" color="textSubdued" numberOfLines={1} style={styles.value}>
                {formatNumber(bar.value)}
              </Text>
            )}
            <StackedBar segments={bar.segments} ratio={bar.value / maxValue} maxHeight={MAX_BAR_HEIGHT} />
          </View>
          <Text
            variant="caption"
            color={bar.isHighlighted ? 'text' : 'textSubdued'}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={bar.isHighlighted && styles.highlightedLabel}
          >
            {bar.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -SPACE.xs },
  column: { flex: 1, gap: SPACE.xs },
  plot: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  value: { paddingHorizontal: 2, backgroundColor: colors.surface },
  highlightedLabel: { fontFamily: FONT_FAMILIES.black },
}));
