import { createContext } from 'react';

import type { MascotPose } from '@/theme/mascot-svg';

export type ToastOptions = {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
};

export type DialogOptions = {
  title: string;
  message: string;
  mascotPose?: MascotPose;
  /** Each closes the dialog before its `onPress` runs. A cancel button always follows them. */
  actions: readonly { label: string; variant?: 'primary' | 'secondary' | 'danger'; onPress: () => void }[];
  cancelLabel?: string;
  onCancel?: () => void;
};

export type Overlays = {
  showToast: (options: ToastOptions) => void;
  showDialog: (options: DialogOptions) => void;
};

export const OverlayContext = createContext<Overlays | null>(null);

export type SheetStack = {
  /** Undefined while no sheet is open or a dialog covers them. */
  topSheetId: string | undefined;
  /** Puts `sheetId` on top of the stack. Returns a function that removes it. */
  pushSheet: (sheetId: string) => () => void;
};

export const SheetStackContext = createContext<SheetStack | null>(null);

/** True below a `Sheet`, where text fields must cooperate with its keyboard handling. */
export const InsideSheetContext = createContext(false);
