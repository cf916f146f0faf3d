import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { SPACE } from '@/theme/metrics';

import { ListCardItem } from './ListCardItem';

type Props<Item> = {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Banners and the empty state, shown above the card. */
  children: ReactNode;
  onEndReached?: () => void;
};

/** A screen's refreshable, virtualized list whose rows form one card. */
export function CardListView<Item extends { id: string }>({
  items,
  renderRow,
  children,
  onEndReached,
}: Props<Item>): ReactElement {
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();

  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      keyExtractor={(item) => item.id}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {/* Adds the gap below a banner, and none without one. */}
          <View />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
