import type { ReactElement } from 'react';

import { ProfileSettingsView } from '@/components/settings/ProfileSettingsView';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <DetailHeader title={t('home.openProfile')} />
      <ProfileSettingsView />
    </Screen>
  );
}
