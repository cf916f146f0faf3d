import type { ReactElement } from 'react';

import { CoachesView } from '@/components/links/CoachesView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function CoachesRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('links.title')} />
      <CoachesView />
    </Screen>
  );
}
