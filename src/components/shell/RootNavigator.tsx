import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { useTheme } from '@/hooks/useTheme';
import { selectAccountPhase } from '@/services/account/account-phase';

import { NotificationTapRouter } from './NotificationTapRouter';
import { ROUTE_GROUPS } from './route-names';
import { StorageErrorScreen } from './StorageErrorScreen';
import { StudentAlerts } from './StudentAlerts';

/**
 * One stack holds every route, so that Back always returns to the previous screen. When a guard turns false
 * its screens close and `index` redirects to the new phase's first screen.
 */
export function RootNavigator(): ReactElement | null {
  const { account } = useServices();
  const { colors } = useTheme();
  const startupStatus = useStartup();
  const phase = useAccountState(selectAccountPhase);
  const isTokenExpired = useStore(account.status, (status) => status.isTokenExpired);

  if (startupStatus === 'loading') return null;
  if (startupStatus === 'failed') return <StorageErrorScreen />;

  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Screen name="index" />
        {ROUTE_GROUPS.map(({ phases, firstRouteName, routeNames }) => (
          <Stack.Protected key={phases.join()} guard={phases.includes(phase)}>
            {firstRouteName && <Stack.Screen name={firstRouteName} options={{ animation: 'fade' }} />}
            {routeNames.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
        ))}
        <Stack.Protected guard={isTokenExpired}>
          <Stack.Screen name="auth/renew" />
        </Stack.Protected>
      </Stack>
      <NotificationTapRouter />
      {phase === 'student' && <StudentAlerts />}
    </>
  );
}
