type OrderedItem = { id: string; order: number };

/** Two devices can assign the same `order`; the id breaks the tie alike on both. */
export function compareByOrder(left: OrderedItem, right: OrderedItem): number {
  return left.order - right.order || (left.id < right.id ? -1 : 1);
}

/** Returns the `order` that puts a new item after all of `items`. */
export function getNextOrder(items: readonly OrderedItem[]): number {
  return Math.max(-1, ...items.map((item) => item.order)) + 1;
}

/**
 * Moves the item `id` of `sortedItems` to `targetIndex` and returns the new `order` of the items that must change.
 * An unchanged item is left out, because writing it would overwrite an edit from another device.
 */
export function getReorderPatches(sortedItems: readonly OrderedItem[], id: string, targetIndex: number): OrderedItem[] {
  const movedItem = sortedItems.find((item) => item.id === id);
  if (!movedItem || targetIndex < 0) return [];
  const reorderedItems = sortedItems.filter((item) => item !== movedItem);
  reorderedItems.splice(targetIndex, 0, movedItem);

  const patches: OrderedItem[] = [];
  let order = -Infinity;
  for (const [index, item] of reorderedItems.entries()) {
    // Each position keeps its value, raised where two devices assigned the same one.
    order = Math.max(order + 1, sortedItems[index]?.order ?? 0);
    if (order !== item.order) patches.push({ id: item.id, order });
  }
  return patches;
}
