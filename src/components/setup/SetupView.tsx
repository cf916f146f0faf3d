import type { ReactElement } from 'react';

import { LanguageSwitch } from '@/components/auth/LanguageSwitch';
import { Button } from '@/components/ui/Button';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslator } from '@/hooks/useTranslator';

export function SetupView(): ReactElement {
  const { t } = useTranslator();
  const { isSigningOut, requestSignOut } = useSignOut();
  return (
    <ScreenScroll>
      <LanguageSwitch />
      <Button label={t('auth.signOut.action')} variant="surface" isLoading={isSigningOut} onPress={requestSignOut} />
    </ScreenScroll>
  );
}
