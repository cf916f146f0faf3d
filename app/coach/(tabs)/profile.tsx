import type { ReactElement } from 'react';

import { ProfileSettingsView } from '@/components/settings/ProfileSettingsView';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTranslator } from '@/hooks/useTranslator';

export default function CoachProfileRoute(): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.profile')} />
      <ProfileSettingsView />
    </Screen>
  );
}
