import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalDataReset } from '@/hooks/useLocalDataReset';
import { useServices } from '@/hooks/useServices';
import { useTranslator } from '@/hooks/useTranslator';

import { MessageScreen } from './MessageScreen';

/** Shown when local data cannot be read. */
export function StorageErrorScreen(): ReactElement {
  const { account } = useServices();
  const { t } = useTranslator();
  const requestReset = useLocalDataReset();
  return (
    <MessageScreen
      title={t('common.recovery.readTitle')}
      message={t('common.recovery.readMessage')}
      action={{ label: t('common.retry'), onPress: () => void account.restoreSession() }}
    >
      <Button label={t('auth.reset.action')} variant="plain" onPress={requestReset} />
    </MessageScreen>
  );
}
