import { StyleSheet } from 'react-native';

import { memoizeByIdentity } from '@/lib/memoize';
import type { Theme } from '@/theme/themes';

import { useTheme } from './useTheme';

/** Returns a hook that gives the styles for the current theme. They are created once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
