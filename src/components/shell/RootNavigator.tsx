import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountState } from '@/hooks/useAccountState';
import { useServices } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { useTranslator } from '@/hooks/useTranslator';
import { selectAccountPhase } from '@/services/account/account-phase';

import { MessageScreen } from './MessageScreen';
import { ThemedStack } from './ThemedStack';

/** When a guard turns false its screens close and `index` redirects to the new phase's first screen. */
export function RootNavigator(): ReactElement | null {
  const { account } = useServices();
  const { t } = useTranslator();
  const startupStatus = useStartup();
  const phase = useAccountState(selectAccountPhase);
  const isTokenExpired = useStore(account.status, (status) => status.isTokenExpired);

  if (startupStatus === 'loading') return null;
  if (startupStatus === 'failed') {
    const action = { label: t('common.retry'), onPress: () => void account.restoreSession() };
    return (
      <MessageScreen
        title={t('common.recovery.readTitle')}
        message={t('common.recovery.readMessage')}
        action={action}
      />
    );
  }

  return (
    <ThemedStack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="auth/welcome" options={{ animation: 'fade' }} />
        <Stack.Screen name="auth/code" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'firstSync'}>
        <Stack.Screen name="auth/first-sync" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'setup'}>
        <Stack.Screen name="auth/setup" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'student'}>
        {/* A link opened over Settings would otherwise push a second copy, with a second timer sheet and chime. */}
        <Stack.Screen name="student" dangerouslySingular options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'coach'}>
        <Stack.Screen name="coach" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'student' || phase === 'coach'}>
        <Stack.Screen name="settings" />
        <Stack.Screen name="notifications" />
        <Stack.Screen name="messages/index" />
        <Stack.Screen name="messages/[linkId]" />
      </Stack.Protected>
      <Stack.Protected guard={isTokenExpired}>
        <Stack.Screen name="auth/renew" />
      </Stack.Protected>
    </ThemedStack>
  );
}
