import { Fragment, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = 200;

export function MeshBackground(): ReactElement {
  const { mesh } = useTheme();
  const idPrefix = useId();
  return (
    <View aria-hidden style={styles.background}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} preserveAspectRatio="none">
          {mesh.map(({ color, x, y }, index) => (
            <Fragment key={color}>
              <Defs>
                <RadialGradient
                  id={`${idPrefix}${index}`}
                  gradientUnits="userSpaceOnUse"
                  cx={x * VIEW_WIDTH}
                  cy={y * VIEW_HEIGHT}
                  r={78}
                >
                  <Stop offset={0} stopColor={color} />
                  <Stop offset={1} stopColor={color} stopOpacity={0} />
                </RadialGradient>
              </Defs>
              <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} fill={`url(#${idPrefix}${index})`} />
            </Fragment>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  // react-native-svg draws a bitmap of its size on the CPU, so it is drawn small and scaled up. The excess hides rounding.
  canvas: { width: '25%', height: '25%', transformOrigin: 'top left', transform: [{ scale: 4.04 }] },
});
