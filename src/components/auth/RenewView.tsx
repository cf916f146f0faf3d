import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useRequestCode } from '@/hooks/auth/useRequestCode';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';

import { CodeView } from './CodeView';
import { SignInErrorBanner } from './SignInErrorBanner';

/** Replaces an expired token. The address is fixed, because the local data belongs to it. */
export function RenewView(): ReactElement {
  const { t } = useTranslator();
  const email = useStore(useServices().device.settings, (settings) => settings.account?.email ?? '');
  const codeRequest = useRequestCode();
  if (codeRequest.isSuccess) return <CodeView email={email} />;

  return (
    <ScreenScroll>
      <SignInErrorBanner error={codeRequest.error} onRetry={() => codeRequest.mutate(email)} />
      <MascotMessage title={t('auth.renew.title')} message={t('auth.renew.message', { email })}>
        <Button
          label={t('auth.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
      </MascotMessage>
    </ScreenScroll>
  );
}
