import type { ReactElement } from 'react';

import { AiShortcutRow } from '@/components/ai/AiShortcutRow';
import { CoachShortcutRow } from '@/components/links/CoachShortcutRow';
import { ListCard } from '@/components/ui/ListCard';

export function ShortcutsCard(): ReactElement {
  return (
    <ListCard>
      <AiShortcutRow />
      <CoachShortcutRow />
    </ListCard>
  );
}
