import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

/** Matches the status bar and the native root view, which shows during transitions, to the theme. */
export function SystemBars(): ReactElement {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
