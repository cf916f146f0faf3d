import type { ReactElement } from 'react';

import { MascotHero } from '@/components/setup/MascotHero';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { SyncSummary } from '@/hooks/settings/useSyncSummary';
import { useLocalValue } from '@/hooks/useLocalValue';
import { useToday } from '@/hooks/useToday';
import { useTranslator } from '@/hooks/useTranslator';
import { toLocalDate } from '@/lib/local-date';
import { SYNC_CHECKPOINT } from '@/services/sync/sync-checkpoint';

import { SYNC_STATE_STYLES } from './sync-state-styles';

type Props = { summary: SyncSummary; isSyncing: boolean; onSync: () => void };

export function SyncStatusCard({ summary: { state, pendingCount }, isSyncing, onSync }: Props): ReactElement {
  const { t, formatDay, formatNumber, formatTime } = useTranslator();
  const { lastSyncAtMs } = useLocalValue(SYNC_CHECKPOINT);
  const today = useToday();

  return (
    <>
      <MascotHero
        title={t(`sync.states.${state}.title`)}
        message={t(`sync.states.${state}.message`)}
        pose={SYNC_STATE_STYLES[state].pose}
      />
      <ListCard>
        {lastSyncAtMs !== null && (
          <ListRow
            accessible
            title={t('sync.lastSync')}
            subtitle={formatDay(toLocalDate(lastSyncAtMs), today)}
            leading={<IconTile icon="cloud-done" color="success" />}
            trailing={<Text variant="value">{formatTime(lastSyncAtMs)}</Text>}
          />
        )}
        <ListRow
          accessible
          role="group"
          aria-label={`${t('sync.pendingCount')}: ${pendingCount}`}
          title={t('sync.pendingCount')}
          leading={<IconTile icon="cloud-upload" color="questions" />}
          trailing={<Text variant="value">{formatNumber(pendingCount)}</Text>}
        />
      </ListCard>
      <Button
        label={t('sync.syncNow')}
        icon="sync"
        isDisabled={state === 'tokenExpired'}
        isLoading={isSyncing}
        onPress={onSync}
      />
    </>
  );
}
