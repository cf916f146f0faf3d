import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useProfile } from '@/hooks/useProfile';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslator } from '@/hooks/useTranslator';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { RoleSheet } from './RoleSheet';
import { SettingsSheetRow } from './SettingsSheetRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslator();
  const { role } = useProfile();
  const { isSigningOut, requestSignOut } = useSignOut();
  return (
    <>
      <SectionTitle title={t('settings.sections.account')} />
      <ListCard>
        <SettingsSheetRow
          icon="swap-horizontal"
          color="primary"
          title={t('settings.role.title')}
          value={t(`setup.roles.${role}.name`)}
          sheet={RoleSheet}
        />
        <SettingsSheetRow
          icon="trash"
          color="danger"
          title={t('settings.deletion.title')}
          value={t('settings.deletion.summary')}
          sheet={DeleteAccountSheet}
        />
      </ListCard>
      <Button
        label={t('auth.signOut.action')}
        icon="log-out-outline"
        variant="surface"
        isLoading={isSigningOut}
        onPress={requestSignOut}
      />
    </>
  );
}
