import { useEffect, useState } from 'react';

const FREEZE_DURATION_MS = 600;

/**
 * Returns `items` and a function that ignores their changes for `FREEZE_DURATION_MS`. A toggled task thus shows
 * its checkmark before it moves, and a double tap cannot reach the row that replaces it.
 */
export function useFreezableList<Item>(items: readonly Item[]): [readonly Item[], () => void] {
  const [frozenItems, setFrozenItems] = useState<readonly Item[] | null>(null);
  const visibleItems = frozenItems ?? items;

  useEffect(() => {
    if (frozenItems === null) return undefined;
    const timeout = setTimeout(() => setFrozenItems(null), FREEZE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [frozenItems]);

  // A copy, so that each call restarts the timeout.
  return [visibleItems, () => setFrozenItems([...visibleItems])];
}
