import type { ReactElement } from 'react';

import { PrivacyView } from '@/components/settings/PrivacyView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function PrivacyRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('settings.privacy.title')} />
      <PrivacyView />
    </Screen>
  );
}
