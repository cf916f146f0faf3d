import { use, useId, useLayoutEffect } from 'react';

import { SheetStackContext } from '@/context/overlay-context';

/** Keeps the calling sheet on the stack while it is mounted, and returns whether no other sheet or dialog covers it. */
export function useIsTopSheet(): boolean {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('useIsTopSheet was called outside OverlayProvider');
  const { topSheetId, pushSheet } = sheetStack;
  const sheetId = useId();
  useLayoutEffect(() => pushSheet(sheetId), [pushSheet, sheetId]);
  return topSheetId === sheetId;
}
