import { use } from 'react';

import { OverlayContext, type Overlays } from '@/context/overlay-context';

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays was called outside OverlayProvider');
  return overlays;
}
