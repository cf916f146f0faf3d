import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccountState } from '@/hooks/useAccountState';
import { selectAccountPhase, type AccountPhase } from '@/services/account/account-phase';

const START_ROUTES: Record<AccountPhase, string> = {
  signedOut: '/auth/welcome',
  firstSync: '/auth/first-sync',
  setup: '/auth/setup',
  student: '/student/today',
  coach: '/coach/students',
};

export default function StartRoute(): ReactElement {
  return <Redirect href={START_ROUTES[useAccountState(selectAccountPhase)]} />;
}
