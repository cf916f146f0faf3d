import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeView } from '@/components/auth/CodeView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function CodeRoute(): ReactElement {
  const { t } = useTranslator();
  const { email } = useLocalSearchParams<{ email?: string }>();
  if (!email) return <Redirect href="/" />;

  return (
    <Screen>
      <DetailHeader title={t('auth.code.header')} />
      <CodeView email={email} />
    </Screen>
  );
}
