import './panel.css';

import { createRoot, type Root } from 'react-dom/client';

import { AppProviders } from '@/context/AppProviders';

import type { Preview } from '../preview/preview-api';
import { DevPanel } from './DevPanel';

/** Shows the panel beside the phone frame. Without a frame it stays closed until Alt+P is pressed. */
export function mountDevPanel(preview: Preview): void {
  const hostDocument = window.parent.document;
  hostDocument.querySelector('.dev-panel')?.remove();
  const container = Object.assign(hostDocument.createElement('div'), { className: 'dev-panel' });
  hostDocument.body.append(container);
  let root: Root | null = null;

  function togglePanel(): void {
    root?.unmount();
    root = root ? null : createRoot(container, { identifierPrefix: 'dev-panel' });
    root?.render(
      <AppProviders services={preview.services}>
        <DevPanel {...preview} />
      </AppProviders>,
    );
  }

  // Capturing, because the app's text inputs stop key events from bubbling.
  window.addEventListener(
    'keydown',
    (event) => {
      if (!event.altKey || event.code !== 'KeyP') return;
      event.preventDefault();
      togglePanel();
    },
    { capture: true },
  );
  if (window.parent !== window) togglePanel();
}
