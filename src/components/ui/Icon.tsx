import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { resolveColor, type ThemeColor } from '@/theme/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ThemeColor };

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={resolveColor(useTheme(), color)} aria-hidden />;
}
