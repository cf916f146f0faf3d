import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { Banner } from './Banner';

/** Tells the user when their work is not reaching storage or the server. */
export function DataWarnings(): ReactElement | null {
  const { writeQueue, account } = useServices();
  const { t } = useTranslator();
  const { paddingHorizontal } = useScreenPadding();
  const hasWriteFailed = useStore(writeQueue.status, (status) => status.hasWriteFailed);
  const isTokenExpired = useStore(account.status, (status) => status.isTokenExpired);
  if (!hasWriteFailed && !isTokenExpired) return null;

  return (
    <View style={{ gap: SPACE.sm, paddingHorizontal, paddingTop: SPACE.sm }}>
      {hasWriteFailed && <Banner icon="warning" color="danger" message={t('common.recovery.writeFailed')} />}
      {isTokenExpired && (
        <Banner
          icon="key"
          message={t('auth.renew.banner')}
          action={{ label: t('auth.code.submit'), onPress: () => router.navigate('/auth/renew') }}
        />
      )}
    </View>
  );
}
