import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useHaptics } from '@/hooks/useHaptics';
import { createStylesHook } from '@/hooks/useStyles';
import { RADII, SIZES, SPACE } from '@/theme/metrics';

type Props<Item> = {
  items: readonly Item[];
  /** The enclosing `ScreenScroll`, which scrolls while a row is dragged near its edge. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  getId: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  onMove: (id: string, targetIndex: number) => void;
};

/** A card of rows with drag handles. `MoveButtons` is the alternative that needs no dragging. */
export function SortableCard<Item>({ items, scrollRef, getId, renderItem, onMove }: Props<Item>): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();

  return (
    <Card style={styles.card}>
      <Sortable.Grid
        data={[...items]}
        keyExtractor={getId}
        customHandle
        scrollableRef={scrollRef}
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        onDragStart={() => playHaptic('tap')}
        onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {index > 0 && <Divider />}
            <Row gap={0}>
              <View style={styles.content}>{renderItem(item)}</View>
              <Sortable.Handle style={styles.handle}>
                <View testID="drag-handle" style={styles.handleIcon}>
                  <Icon name="reorder-two-outline" color="textSubdued" />
                </View>
              </Sortable.Handle>
            </Row>
          </View>
        )}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: SPACE.xs },
  item: { paddingHorizontal: SPACE.md, borderRadius: RADII.control, backgroundColor: colors.surface },
  content: { flex: 1 },
  handle: { marginRight: -SPACE.md },
  handleIcon: { width: SIZES.touchTarget, height: SIZES.control, alignItems: 'center', justifyContent: 'center' },
}));
