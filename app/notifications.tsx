import type { ReactElement } from 'react';

import { InboxView } from '@/components/inbox/InboxView';
import { MarkAllReadButton } from '@/components/inbox/MarkAllReadButton';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function InboxRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('inbox.title')} action={<MarkAllReadButton />} />
      <InboxView />
    </Screen>
  );
}
