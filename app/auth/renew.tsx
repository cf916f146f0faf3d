import type { ReactElement } from 'react';

import { RenewView } from '@/components/auth/RenewView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function RenewRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen areWarningsHidden>
      <DetailHeader title={t('auth.code.header')} />
      <RenewView />
    </Screen>
  );
}
