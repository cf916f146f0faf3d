import { useState } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { selectEndedBlock, type EndedBlock } from '@/services/timer/timer-selectors';

type LoggedBlock = { block: EndedBlock | null; setEditedBlock: (block: EndedBlock | null) => void };

/**
 * Returns the block of the end-of-block sheet. A block passed to `setEditedBlock` takes precedence over a
 * later one until it is reset to null, so that the end of an auto-started block discards no input.
 */
export function useLoggedBlock(): LoggedBlock {
  const latestBlock = useAccountState(selectEndedBlock);
  const [editedBlock, setEditedBlock] = useState<EndedBlock | null>(null);
  const isSuperseded = editedBlock !== null && editedBlock.session.id !== latestBlock?.session.id;
  return { block: isSuperseded ? editedBlock : latestBlock, setEditedBlock };
}
