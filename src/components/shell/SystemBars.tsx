import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { Appearance } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Matches the system bars, the system's dialogs and the root view, which shows during transitions, to the theme. */
export function SystemBars(): ReactElement {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    Appearance.setColorScheme(isDark ? 'dark' : 'light');
    void setBackgroundColorAsync(colors.background);
  }, [colors.background, isDark]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
