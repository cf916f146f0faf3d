import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Polygon, Polyline, Stop, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getChartScale } from '@/lib/chart-scale';
import type { Color } from '@/theme/themes';
import { FONT_FAMILIES } from '@/theme/typography';

const HEIGHT = 176;
const PLOT = { top: 24, bottom: HEIGHT - 28, left: 48, rightInset: 22 };
const AXIS_WIDTH = 26;
const MIN_LABEL_SPACING = 46;
const MIN_DOT_SPACING = 14;
const LABEL_FONT = { fontFamily: FONT_FAMILIES.extraBold, fontSize: 11 };
const LINE_SHAPE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

type Props = {
  /** At least two, evenly spaced from left to right. */
  points: readonly { label: string; value: number }[];
  color: Color;
  /** The text alternative. */
  label: string;
};

/** Labels as many points as fit, counting back from the last. */
export function TrendLineChart({ points, color, label }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const { formatNumber } = useTranslator();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const { min, max, ticks } = getChartScale(points.map(({ value }) => value));
  const lastIndex = points.length - 1;
  const plotRight = width - PLOT.rightInset;
  const spacing = (plotRight - PLOT.left) / lastIndex;
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / spacing);
  const getY = (value: number): number => PLOT.bottom - ((value - min) / (max - min)) * (PLOT.bottom - PLOT.top);
  const markers = points.map((point, index) => ({
    ...point,
    index,
    x: PLOT.left + index * spacing,
    y: getY(point.value),
  }));
  const labeledMarkers = markers.filter(({ index }) => (lastIndex - index) % labelInterval === 0);
  const linePoints = markers.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {spacing > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.3} />
              <Stop offset={1} stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
                strokeDasharray="4 4"
              />
              <SvgText {...LABEL_FONT} x={0} y={getY(tick) + 4} fill={colors.textSubdued}>
                {formatNumber(tick)}
              </SvgText>
            </G>
          ))}
          <Polygon
            points={`${PLOT.left},${PLOT.bottom} ${linePoints} ${plotRight},${PLOT.bottom}`}
            fill={`url(#${gradientId})`}
          />
          {isDark && (
            <Polyline {...LINE_SHAPE} points={linePoints} stroke={color} strokeWidth={10} strokeOpacity={0.14} />
          )}
          <Polyline {...LINE_SHAPE} points={linePoints} stroke={color} strokeWidth={3} />
          {(spacing < MIN_DOT_SPACING ? labeledMarkers : markers).map(({ index, x, y }) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={4.5}
              fill={index === lastIndex ? color : colors.surface}
              stroke={color}
              strokeWidth={2.5}
            />
          ))}
          {labeledMarkers.map((marker) => {
            const fill = marker.index === lastIndex ? colors.text : colors.textSubdued;
            return (
              <G key={marker.index}>
                <SvgText {...LABEL_FONT} x={marker.x} y={marker.y - 12} textAnchor="middle" fill={fill}>
                  {formatNumber(marker.value)}
                </SvgText>
                <SvgText {...LABEL_FONT} x={marker.x} y={HEIGHT - 5} textAnchor="middle" fill={fill}>
                  {marker.label}
                </SvgText>
              </G>
            );
          })}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
