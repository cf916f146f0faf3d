import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useRefusedRowActions } from '@/hooks/settings/useRefusedRowActions';
import { useSyncSummary } from '@/hooks/settings/useSyncSummary';
import { useRefresh } from '@/hooks/useRefresh';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { RefusedRowCard } from './RefusedRowCard';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncView(): ReactElement {
  const { t } = useTranslator();
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
  const { isRefreshing, refreshData } = useRefresh();
  const { retryRows, requestDiscard } = useRefusedRowActions(refreshData);
  const summary = useSyncSummary();
  const { refusedRows } = summary;

  return (
    <FlashList
      data={refusedRows}
      keyExtractor={({ collection, record }) => `${collection}/${record.id}`}
      renderItem={({ item }) => (
        <RefusedRowCard row={item} onRetry={() => retryRows([item])} onDiscard={() => requestDiscard(item)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncStatusCard summary={summary} isSyncing={isRefreshing} onSync={refreshData} />
          {refusedRows.length > 0 && (
            <SectionTitle
              title={t('sync.refused.title', { count: refusedRows.length })}
              trailing={
                refusedRows.length > 1 && (
                  <Button
                    label={t('sync.refused.retryAll')}
                    variant="link"
                    isCompact
                    onPress={() => retryRows(refusedRows)}
                  />
                )
              }
            />
          )}
        </View>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
});
