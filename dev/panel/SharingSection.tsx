import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../preview/preview-api';

export function SharingSection({ standIns }: Preview): ReactElement | null {
  const { lastText } = useStore(standIns.sharing.state);
  if (lastText === null) return null;

  return (
    <section>
      <h2>Last shared text</h2>
      <p>{lastText}</p>
    </section>
  );
}
