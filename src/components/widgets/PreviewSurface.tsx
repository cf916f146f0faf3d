import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { WidgetLayout } from '@/lib/widgets/widget-layout';
import { RADII } from '@/theme/metrics';
import type { Color } from '@/theme/themes';

type Props = { label: string; color: Color; layout: WidgetLayout; style?: StyleProp<ViewStyle>; children: ReactNode };

export function PreviewSurface({ label, color, layout, style, children }: Props): ReactElement {
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={[styles.surface, { padding: layout.padding, backgroundColor: color }]}
    >
      <View style={[{ width: layout.contentWidth, height: layout.contentHeight }, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.card },
});
