import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslator();
  return (
    <MessageScreen
      title={t('common.recovery.notFoundTitle')}
      message={t('common.recovery.notFoundMessage')}
      action={{ label: t('common.recovery.goHome'), onPress: () => router.replace('/') }}
    />
  );
}
