import { useState, type ReactElement } from 'react';

import { AddStudentSheet } from '@/components/coach/AddStudentSheet';
import { ThreadListView } from '@/components/messages/ThreadListView';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTranslator } from '@/hooks/useTranslator';

export default function CoachMessagesRoute(): ReactElement {
  const { t } = useTranslator();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.messages')} />
      <ThreadListView
        emptyAction={{ label: t('coach.link.title'), icon: 'person-add', onPress: () => setIsAdding(true) }}
      />
      {isAdding && <AddStudentSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
