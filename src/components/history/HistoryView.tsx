import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { ListCardItem } from '@/components/ui/ListCardItem';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useAccountState } from '@/hooks/useAccountState';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useTranslator } from '@/hooks/useTranslator';
import type { FocusSession } from '@/lib/records';
import { selectTimeline, type TimelineItem } from '@/services/history/session-selectors';

import { SessionRow } from './SessionRow';
import { SessionSheet } from './SessionSheet';
import { TimelineDayHeader } from './TimelineDayHeader';

const DAYS_PER_PAGE = 14;

type Props = { onAdd: () => void };

export function HistoryView({ onAdd }: Props): ReactElement {
  const { t } = useTranslator();
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl();
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const [editedSession, setEditedSession] = useState<FocusSession | null>(null);
  const items = useAccountState((state) => selectTimeline(state, dayCount));

  function renderItem({ item, index }: { item: TimelineItem; index: number }): ReactElement {
    if (typeof item === 'string') return <TimelineDayHeader date={item} />;
    return (
      <ListCardItem isFirst={typeof items[index - 1] === 'string'} isLast={typeof items[index + 1] !== 'object'}>
        <SessionRow session={item} onPress={() => setEditedSession(item)} />
      </ListCardItem>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        onEndReached={() => setDayCount(dayCount + DAYS_PER_PAGE)}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <MascotMessage
            pose="focus"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('history.add'), icon: 'add', onPress: onAdd }}
          />
        }
      />
      {editedSession && <SessionSheet session={editedSession} onClose={() => setEditedSession(null)} />}
    </>
  );
}
