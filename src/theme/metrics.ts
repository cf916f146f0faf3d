export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADII = { tile: 14, control: 18, card: 24, sheet: 32, pill: 999 } as const;

export const SIZES = { touchTarget: 44, control: 56, maxContentWidth: 640 } as const;

export const DURATIONS_MS = { fast: 180, slow: 420 } as const;

/** Leaves room for an error line and a button between the focused field and the keyboard. */
export const KEYBOARD_OFFSET = 2 * SIZES.control + SPACE.lg;
