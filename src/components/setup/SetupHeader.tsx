import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LinearProgress } from '@/components/ui/charts/LinearProgress';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useSignOut } from '@/hooks/useSignOut';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

type Props = { stepIndex: number; stepCount: number; onBack: () => void };

/** The first step has nothing to go back to, so it offers signing out instead. */
export function SetupHeader({ stepIndex, stepCount, onBack }: Props): ReactElement {
  const { t } = useTranslator();
  const { isSigningOut, requestSignOut } = useSignOut();
  return (
    <HeaderBar>
      {stepIndex > 0 && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <Row
        accessible
        role="progressbar"
        aria-label={t('setup.progress', { step: stepIndex + 1, total: stepCount })}
        gap={6}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, segmentIndex) => (
          <View key={segmentIndex} style={styles.segment}>
            <LinearProgress progress={segmentIndex <= stepIndex ? 1 : 0} height={8} />
          </View>
        ))}
      </Row>
      {stepIndex === 0 && (
        <Button
          label={t('auth.signOut.action')}
          variant="surface"
          isCompact
          isLoading={isSigningOut}
          onPress={requestSignOut}
        />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, paddingHorizontal: SPACE.xs },
  segment: { flex: 1 },
});
