import type { ReactElement } from 'react';

import { StarterListView } from '@/components/curriculum/StarterListView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function StarterListRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('subjects.starter.title')} />
      <StarterListView />
    </Screen>
  );
}
