import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useSyncSummary } from '@/hooks/settings/useSyncSummary';
import { useProfile } from '@/hooks/useProfile';
import { useTranslator } from '@/hooks/useTranslator';

import { SettingsRow } from './SettingsRow';
import { SettingsSheetRow } from './SettingsSheetRow';
import { SYNC_STATE_STYLES } from './sync-state-styles';

export function DataSection(): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  const { state: syncState } = useSyncSummary();
  const { icon, color } = SYNC_STATE_STYLES[syncState];

  return (
    <>
      <SectionTitle title={t('settings.sections.data')} />
      <ListCard>
        <SettingsRow
          icon={icon}
          color={color}
          title={t('sync.title')}
          value={t(`sync.states.${syncState}.title`)}
          onPress={() => router.navigate('/settings/sync')}
        />
        {role === 'student' && (
          <SettingsSheetRow
            icon="download"
            color="questions"
            title={t('settings.export.title')}
            value={t('settings.export.summary')}
            sheet={ExportSheet}
          />
        )}
        <SettingsRow
          icon="shield-checkmark"
          color="primary"
          title={t('settings.privacy.title')}
          value={t('settings.privacy.summary')}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </ListCard>
    </>
  );
}
