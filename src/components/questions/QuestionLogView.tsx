import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MascotMessage } from '@/components/ui/MascotMessage';
import { useQuestionLog } from '@/hooks/questions/useQuestionLog';
import { useAccountState } from '@/hooks/useAccountState';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import type { LogItem } from '@/lib/questions/log-items';
import type { QuestionEntry } from '@/lib/records';
import { selectSubjects } from '@/services/storage/record-selectors';
import { SPACE } from '@/theme/metrics';

import { EntrySheet } from './EntrySheet';
import { LiveCounter } from './LiveCounter';
import { LogDayHeader } from './LogDayHeader';
import { LogRecordRow } from './LogRecordRow';
import { LogSubjectFilter } from './LogSubjectFilter';

/** By default the list follows its rows when one is inserted, which would move the counter under the finger. */
const FIXED_SCROLL_OFFSET = { disabled: true };

export function QuestionLogView(): ReactElement {
  const { t } = useTranslator();
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
  const hasSubjects = useAccountState((state) => selectSubjects(state).length > 0);
  const { items, subjects, subjectId, setSubjectId, loadOlderDays, unloadOlderDays } = useQuestionLog();
  const [editedEntry, setEditedEntry] = useState<QuestionEntry | null>(null);

  function renderItem({ item }: { item: LogItem }): ReactElement {
    if (item.kind === 'day') return <LogDayHeader date={item.date} totals={item.totals} />;
    return (
      <LogRecordRow record={item.record} isFirst={item.isFirst} isLast={item.isLast} onEditEntry={setEditedEntry} />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        onEndReached={loadOlderDays}
        onEndReachedThreshold={2}
        onStartReached={unloadOlderDays}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.header}>
            <LiveCounter />
            {(subjects.length > 1 || subjectId !== null) && (
              <View style={styles.filter}>
                <LogSubjectFilter subjects={subjects} subjectId={subjectId} onChange={setSubjectId} />
              </View>
            )}
            {hasSubjects && items.length === 0 && (
              <MascotMessage title={t('questions.log.emptyTitle')} message={t('questions.log.emptyMessage')} />
            )}
          </View>
        }
      />
      {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  filter: { marginVertical: -SPACE.xs },
});
