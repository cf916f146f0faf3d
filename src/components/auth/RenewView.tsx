import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useRequestCode } from '@/hooks/auth/useRequestCode';
import { useAccountEmail } from '@/hooks/settings/useAccountEmail';
import { useTranslator } from '@/hooks/useTranslator';

import { CodeView } from './CodeView';
import { SignInErrorBanner } from './SignInErrorBanner';

/** Replaces an expired token. The address is fixed, because the local data belongs to it. */
export function RenewView(): ReactElement {
  const { t } = useTranslator();
  const email = useAccountEmail();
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
