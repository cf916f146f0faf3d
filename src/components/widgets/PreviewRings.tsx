import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

type Props = { svg: string; size: number; children: ReactNode };

/** Centers `children` inside the rings that `svg` draws. */
export function PreviewRings({ svg, size, children }: Props): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <SvgXml xml={svg} width={size} height={size} />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
