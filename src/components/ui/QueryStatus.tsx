import type { ReactElement } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefresh } from '@/hooks/useRefresh';
import { useTranslator } from '@/hooks/useTranslator';
import { isUnreachableError } from '@/services/api/api-errors';
import { getErrorMessageKey } from '@/services/api/error-messages';

import { Banner } from './Banner';
import { MascotMessage } from './MascotMessage';
import { OfflineBanner } from './OfflineBanner';
import { Skeleton } from './Skeleton';

type Props = { query: { data: unknown; error: Error | null }; skeletonCardHeights: readonly number[] };

/**
 * Goes above the content of a server query. Without data it is the skeleton or the error with its retry;
 * with data it is a banner when that data may be stale, and otherwise nothing.
 */
export function QueryStatus({ query: { data, error }, skeletonCardHeights }: Props): ReactElement | null {
  const { t } = useTranslator();
  const { refreshData } = useRefresh();
  const isOffline = useIsOffline() || isUnreachableError(error);
  const retryAction = { label: t('common.retry'), onPress: refreshData };

  if (data === undefined) {
    if (!error) return <Skeleton cardHeights={skeletonCardHeights} />;
    const title = t(isOffline ? 'common.errors.offlineTitle' : 'common.errors.title');
    return <MascotMessage pose="break" title={title} message={t(getErrorMessageKey(error))} action={retryAction} />;
  }
  if (isOffline) return <OfflineBanner onRetry={refreshData} />;
  return (
    error && <Banner icon="alert-circle" color="danger" message={t(getErrorMessageKey(error))} action={retryAction} />
  );
}
