import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { Banner } from './Banner';

type Props = { onRetry: () => void };

export function OfflineBanner({ onRetry }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Banner
      icon="cloud-offline"
      message={t('common.errors.offline')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
