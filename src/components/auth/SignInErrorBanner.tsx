import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useTranslator } from '@/hooks/useTranslator';
import { isUnreachableError } from '@/services/api/api-errors';
import { getErrorMessageKey } from '@/services/api/error-messages';

type Props = { error: Error | null; onRetry: () => void };

export function SignInErrorBanner({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslator();
  if (isUnreachableError(error)) return <OfflineBanner onRetry={onRetry} />;
  return error && <Banner icon="alert-circle" color="danger" message={t(getErrorMessageKey(error))} />;
}
