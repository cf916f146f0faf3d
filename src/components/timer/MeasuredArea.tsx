import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Size = { width: number; height: number };

type Props = { minSize: number; renderContent: (size: Size) => ReactNode };

/** Takes the height that its column has left, and centers content that is drawn to that size. */
export function MeasuredArea({ minSize, renderContent }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ width, height }: Size): void {
    // A hidden screen reports an empty layout.
    if (height > 0) setSize({ width, height });
  }

  return (
    <View onLayout={(event) => updateSize(event.nativeEvent.layout)} style={[styles.area, { minHeight: minSize }]}>
      <View style={[styles.content, !size && styles.unmeasured]}>
        {renderContent(size ?? { width: minSize, height: minSize })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
