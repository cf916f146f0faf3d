import type { ReactElement } from 'react';

import { createMascotSvg } from '@/theme/mascot-svg';

import type { Preview } from '../preview/preview-api';
import { ClockSection } from './ClockSection';
import { LoginsSection } from './LoginsSection';
import { ModelSection } from './ModelSection';
import { NotificationsSection } from './NotificationsSection';
import { SharingSection } from './SharingSection';
import { WidgetsSection } from './WidgetsSection';

const MASCOT_URL = `data:image/svg+xml,${encodeURIComponent(createMascotSvg('focus', 'body'))}`;

/** Sections are plain HTML styled by panel.css, because they render outside the app's iframe. */
export function DevPanel(preview: Preview): ReactElement {
  return (
    <aside aria-label="Dev panel">
      <header>
        <img src={MASCOT_URL} alt="" width={56} height={56} />
        <div>
          <h1>Tane preview</h1>
          <p>At phone width, Alt+P opens this panel.</p>
        </div>
      </header>
      <LoginsSection {...preview} />
      <ClockSection {...preview} />
      <NotificationsSection {...preview} />
      <WidgetsSection {...preview} />
      <ModelSection {...preview} />
      <SharingSection {...preview} />
    </aside>
  );
}
