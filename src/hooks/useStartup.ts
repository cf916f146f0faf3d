import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { startBackgroundTasks } from '@/services/background-tasks';
import { FONT_SOURCES } from '@/theme/fonts';

import { useServices } from './useServices';

/** Loads the fonts and local data behind the splash screen, then runs the background tasks. */
export function useStartup(): 'loading' | 'failed' | 'loaded' {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useStore(services.account.status, (status) => status.loadStatus);
  const startupStatus = areFontsLoaded || fontError ? loadStatus : 'loading';

  useEffect(() => {
    void services.account.restoreSession();
  }, [services]);

  useEffect(() => (loadStatus === 'loaded' ? startBackgroundTasks(services) : undefined), [services, loadStatus]);

  useEffect(() => {
    if (startupStatus !== 'loading') hideSplashScreen();
  }, [startupStatus]);

  return startupStatus;
}
