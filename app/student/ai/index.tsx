import type { ReactElement } from 'react';

import { AiHubView } from '@/components/ai/AiHubView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function AiHubRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('ai.title')} />
      <AiHubView />
    </Screen>
  );
}
