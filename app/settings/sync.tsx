import type { ReactElement } from 'react';

import { SyncView } from '@/components/settings/SyncView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function SyncRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('sync.title')} />
      <SyncView />
    </Screen>
  );
}
