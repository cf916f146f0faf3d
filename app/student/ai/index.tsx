import type { ReactElement } from 'react';

import { AiToolsView } from '@/components/ai/AiToolsView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function AiToolsRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('ai.title')} />
      <AiToolsView />
    </Screen>
  );
}
