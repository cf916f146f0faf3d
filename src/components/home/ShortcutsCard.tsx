import type { ReactElement } from 'react';

import { CoachShortcutRow } from '@/components/links/CoachShortcutRow';
import { ListCard } from '@/components/ui/ListCard';

export function ShortcutsCard(): ReactElement {
  return (
    <ListCard>
      <CoachShortcutRow />
    </ListCard>
  );
}
