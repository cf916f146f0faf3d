import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useTranslator } from '@/hooks/useTranslator';

import { MessageScreen } from './MessageScreen';

/** Replaces the root layout, so it brings its own `KeyboardProvider`. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslator();
  return (
    <KeyboardProvider>
      <MessageScreen
        title={t('common.recovery.crashTitle')}
        message={t('common.recovery.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </KeyboardProvider>
  );
}
