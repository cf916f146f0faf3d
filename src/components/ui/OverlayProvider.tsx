import { PortalProvider } from '@gorhom/portal';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { OverlayContext, type DialogOptions, type ToastOptions } from '@/context/overlay-context';

import { Dialog } from './Dialog';
import { Toast } from './Toast';

type Props = { children: ReactNode };

/** Hosts sheets, the toast and the dialog above `children`. */
export function OverlayProvider({ children }: Props): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [dialog, setDialog] = useState<DialogOptions | null>(null);
  const overlays = useMemo(() => ({ showToast: setToast, showDialog: setDialog }), []);
  const closeToast = useCallback(() => setToast(null), []);

  return (
    <OverlayContext value={overlays}>
      <PortalProvider>{children}</PortalProvider>
      {toast && <Toast toast={toast} onClose={closeToast} />}
      {dialog && <Dialog {...dialog} onClose={() => setDialog(null)} />}
    </OverlayContext>
  );
}
