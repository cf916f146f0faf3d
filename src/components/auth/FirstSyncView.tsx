import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ProgressRing } from '@/components/ui/charts/ProgressRing';
import { Mascot } from '@/components/ui/Mascot';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useRefresh } from '@/hooks/useRefresh';
import { useServices } from '@/hooks/useServices';
import { useSignOut } from '@/hooks/useSignOut';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

export function FirstSyncView(): ReactElement {
  const { t, formatPercent } = useTranslator();
  const { gradients } = useTheme();
  const { refreshData } = useRefresh();
  const { isSigningOut, requestSignOut } = useSignOut();
  const { pullProgress, failureCount } = useStore(useServices().sync.status);

  return (
    <ScreenScroll contentStyle={styles.content}>
      <View style={styles.progress}>
        <ProgressRing
          progress={pullProgress}
          size={200}
          strokeWidth={12}
          gradient={gradients.button}
          label={t('auth.firstSync.progress')}
        >
          <Mascot pose={failureCount > 0 ? 'break' : 'focus'} size={136} />
        </ProgressRing>
        <Text variant="title" role="heading" isCentered style={styles.title}>
          {t('auth.firstSync.title')}
        </Text>
        <Text color="textSubdued" isCentered>
          {t('auth.firstSync.message')}
        </Text>
        <Text variant="value">{formatPercent(Math.floor(pullProgress * 100))}</Text>
      </View>
      {failureCount > 0 && (
        <>
          <OfflineBanner onRetry={refreshData} />
          <Button label={t('auth.signOut.action')} variant="plain" isLoading={isSigningOut} onPress={requestSignOut} />
        </>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  progress: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.lg },
  title: { marginTop: SPACE.lg },
});
