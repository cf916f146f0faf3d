import { use } from 'react';

import { ThemeContext } from '@/context/appearance-context';
import type { Theme } from '@/theme/themes';

export function useTheme(): Theme {
  return use(ThemeContext);
}
