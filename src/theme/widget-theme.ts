import type { WidgetPalette } from '@/lib/widgets/snapshot-types';

import { applyOpacity, type Color, type Theme } from './themes';

/** The wallpaper behind the widget previews. White text holds 4.5:1 on its first two colors. */
export const WALLPAPER_COLORS = ['#34416F', '#674D8A', '#A8668A'] as const;

export function getWidgetPalette({ isDark, colors, gradients }: Theme): WidgetPalette {
  return {
    isDark,
    surface: colors.surface,
    text: colors.text,
    textSubdued: colors.textSubdued,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    onPrimary: colors.onPrimary,
    minutes: colors.minutes,
    questions: colors.questions,
    streak: colors.streak,
    success: colors.success,
    danger: colors.danger,
    buttonGradient: gradients.button,
    minutesGradient: gradients.minutes,
    questionsGradient: gradients.questions,
    streakGradient: gradients.streak,
  };
}

/** Returns the fill behind text of `color`. */
export function getWidgetTint({ isDark }: WidgetPalette, color: Color): Color {
  return applyOpacity(color, isDark ? 0.15 : 0.08);
}
