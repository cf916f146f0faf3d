import { PortalProvider } from '@gorhom/portal';
import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeContext } from '@/context/appearance-context';
import { OverlayContext, SheetStackContext, type DialogOptions, type ToastOptions } from '@/context/overlay-context';
import { useServices } from '@/hooks/useServices';
import { THEMES } from '@/theme/themes';

import { getCoveredViewProps } from './covered-view-props';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

type Props = { children: ReactNode };

/** Hosts sheets, the toast and the dialog above `children`, in that order. */
export function OverlayProvider({ children }: Props): ReactElement {
  const { store } = useServices();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [dialog, setDialog] = useState<DialogOptions | null>(null);
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  const overlays = useMemo(() => ({ showToast: setToast, showDialog: setDialog }), []);
  const closeToast = useCallback(() => setToast(null), []);

  // Their text and actions belong to the account that was open when they were shown.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.accountId === previousState.accountId) return;
        setToast(null);
        setDialog(null);
      }),
    [store],
  );

  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const topSheetId = dialog ? undefined : sheetIds.at(-1);
  const sheetStack = useMemo(() => ({ topSheetId, pushSheet }), [topSheetId, pushSheet]);

  return (
    <OverlayContext value={overlays}>
      <SheetStackContext value={sheetStack}>
        <PortalProvider>
          <View {...getCoveredViewProps(dialog !== null || sheetIds.length > 0)} style={styles.screens}>
            {children}
          </View>
        </PortalProvider>
      </SheetStackContext>
      {/* The toast is dark in both themes, for contrast with the header controls that it overlaps. */}
      <ThemeContext value={THEMES.neon}>{toast && <Toast toast={toast} onClose={closeToast} />}</ThemeContext>
      {dialog && <Dialog {...dialog} onClose={() => setDialog(null)} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
